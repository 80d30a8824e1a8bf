import { parseEmail } from '@dangbeon/rules/typedInput.js';
import { loadSmtpConfig } from '../config.js';
import { createSmtpGateway } from '../gateways/mail.js';
import { CommandError, runCommand } from '../runCommand.js';

await runCommand(async () => {
  const recipient = parseEmail(process.argv[2] ?? '');
  if (!recipient) throw new CommandError('Usage: npm run mail:test -- <e-mail address>');
  const smtp = loadSmtpConfig();
  try {
    await createSmtpGateway(smtp).send({
      to: recipient,
      subject: 'Dangbeon test message',
      text: 'This server can send sign-in codes.',
    });
  } catch (error) {
    throw new CommandError(`Sending through ${smtp.host}:${smtp.port} failed: ${error.message}`);
  }
  console.log(`${smtp.host}:${smtp.port} accepted a message for ${recipient}`);
});
