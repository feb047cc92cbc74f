import { Command } from 'commander';
import { runEntryPoint } from '@/server/runEntryPoint';
import { auditCommand } from './audit';

const program = new Command('npm run admin --').description('Drayside operator commands');
program.addCommand(auditCommand);

runEntryPoint(() => program.parseAsync());
