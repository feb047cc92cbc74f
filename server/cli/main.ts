import { Command } from 'commander';
import { runEntryPoint } from '@/server/runEntryPoint';
import { auditCommand } from './audit';
import { createStaffCommand } from './createStaff';

const program = new Command('npm run admin --').description('Drayside operator commands');
program.addCommand(auditCommand);
program.addCommand(createStaffCommand);

runEntryPoint(() => program.parseAsync());
