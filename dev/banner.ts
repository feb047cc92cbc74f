import { DEMO_LOGINS } from './demo/logins';
import type { DevServer } from './server/devServer';
import { TEST_BANK_ACCOUNT, TEST_CARDS } from './server/testCards';

function groupDigits(cardNumber: string): string {
  return cardNumber.replace(/\d{4}(?=\d)/g, '$& ');
}

export function printBanner(server: DevServer, appUrl: string | undefined): void {
  const lines = [
    '',
    ...(appUrl ? [`App         ${appUrl}`] : []),
    `API         ${server.url}/api`,
    `Outbox      ${server.url}/dev/outbox  (e-mail, push and sign-in codes)`,
    '',
    ...DEMO_LOGINS.map(
      ({ role, email, password }) => `${role.padEnd(12)}${email.padEnd(30)}${password}`,
    ),
    '',
    `Card        ${groupDigits(TEST_CARDS.pays)} pays; ${groupDigits(TEST_CARDS.declined)} is declined`,
    `Bank        routing ${TEST_BANK_ACCOUNT.routingNumber}, account ${TEST_BANK_ACCOUNT.accountNumber}`,
    '',
  ];
  if (server.clock.isMoved()) {
    lines.push(
      `The clock reads ${server.clock.now().toISOString()}. POST {"now":null} to /dev/clock for real time.`,
      '',
    );
  }
  console.log(lines.join('\n'));
}
