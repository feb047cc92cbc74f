import { Command, Option } from 'commander';
import { contactSchema, newPasswordSchema, PASSWORD_LENGTH } from '@/contract/auth';
import { emailSchema } from '@/contract/primitives';
import { createStaffAccount } from '@/server/features/accounts/staffMembers';
import { OperatorError } from '@/server/OperatorError';
import { runWithStorage } from './storage';

const optionsSchema = contactSchema
  .omit({ defaultPlate: true })
  .partial({ phone: true, company: true })
  .extend({ email: emailSchema, password: newPasswordSchema.optional() });

function parseOptions(command: Command) {
  const result = optionsSchema.safeParse(command.opts());
  if (result.success) return result.data;
  const invalidNames = result.error.issues.map(({ path }) => path[0]);
  const problems = command.options
    .filter((option) => invalidNames.includes(option.name()))
    .map((option) => `${option.long} must be ${option.description}`);
  throw new OperatorError(`Fix these options: ${problems.join('; ')}.`);
}

export const createStaffCommand = new Command('create-staff')
  .description('create a staff account, or give an existing account the staff role')
  .requiredOption('--email <address>', 'an e-mail address')
  .requiredOption('--name <name>', 'a name of up to 100 characters')
  .option('--phone <number>', 'a phone number, such as +13105550100')
  .option('--company <name>', 'a company name of up to 100 characters')
  .addOption(
    new Option(
      '--password <password>',
      `a password of ${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters`,
    ).env('STAFF_PASSWORD'),
  )
  .action(async (_options, command: Command) => {
    const account = parseOptions(command);
    await runWithStorage(async (context) => {
      const { isNewAccount } = await createStaffAccount(context, account);
      const credential = account.password ? 'the password' : 'a code sent by e-mail';
      console.log(
        isNewAccount
          ? `Created the staff account ${account.email}. Sign in with ${credential}.`
          : `${account.email} already had an account and is now staff. Its name and password are unchanged.`,
      );
    });
  });
