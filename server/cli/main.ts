import { Command } from 'commander';
import { runEntryPoint } from '@/server/runEntryPoint';
import { auditCommand } from './audit';
import { createStaffCommand } from './createStaff';
import { feedKeyCommand } from './feedKey';
import { importCommand } from './import';

const program = new Command('npm run admin --').description('Drayside operator commands');
program.addCommand(auditCommand);
program.addCommand(createStaffCommand);
program.addCommand(feedKeyCommand);
program.addCommand(importCommand);

runEntryPoint(() => program.parseAsync());
