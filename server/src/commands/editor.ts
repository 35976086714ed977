import { emailSchema } from '@stuti/core/accounts/account-schemas';
import { program } from 'commander';
import { setUserRole } from '../accounts/user-queries';
import { OperatorError, runCommand } from '../operations/operator-error';
import { runWithDatabase } from './run-with-database';

async function changeRole(emailArgument: string, options: { remove?: boolean }): Promise<void> {
  if (!emailSchema.isValidSync(emailArgument)) {
    throw new OperatorError(`"${emailArgument}" is not a valid email address.`);
  }
  const email = emailSchema.cast(emailArgument);
  const role = options.remove ? 'member' : 'editor';
  const hasAccount = await runWithDatabase((database) => setUserRole(database, email, role));
  if (!hasAccount) {
    throw new OperatorError(`No account has the email ${email}. Sign in with it once, then retry.`);
  }
  console.log(`${email} now has the role "${role}".`);
}

program
  .name('npm run editor --')
  .description('Give an account the editor role. The change takes effect at once.')
  .argument('<email>', 'the email address of an existing account')
  .option('--remove', 'make the account a member again')
  .action(changeRole);

await runCommand(() => program.parseAsync());
