import { setStaffRole } from '../features/reports/auditService';
import { OperatorError } from '../operatorError';
import { runStorageCommand } from '../storageContext';

await runStorageCommand(async context => {
  const commandArguments = process.argv.slice(2);
  const names = commandArguments.filter(argument => argument !== '--revoke');
  if (names.length !== 1) {
    throw new OperatorError(
      'Usage: npm run grant:staff -- <username> [--revoke]',
    );
  }
  const username = names[0].replace(/^@/, '').toLowerCase();
  const isStaff = !commandArguments.includes('--revoke');
  if (!(await setStaffRole(context, username, isStaff))) {
    throw new OperatorError(`No user has the username ${username}.`);
  }
  console.log(
    `${isStaff ? 'Granted the staff role to' : 'Revoked the staff role of'} ${username}.`,
  );
});
