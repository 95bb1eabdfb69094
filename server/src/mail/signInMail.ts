import { SIGN_IN_LINK_LIFETIME_MINUTES } from '../../../src/domain/api/accountSchemas';
import { renderButton, renderCode, renderDocument, renderParagraph } from './htmlLayout';
import type { Mail } from './mailer';

const SUBJECT = 'Sign in to Throwline';
const LINK_INSTRUCTION = 'Open this link on the phone that has Throwline:';
const CODE_INSTRUCTION = 'Or type this code into the app:';
const EXPIRY_NOTICE = `You can use the link or the code once, within ${SIGN_IN_LINK_LIFETIME_MINUTES} minutes. Don’t share them with anyone.`;
const UNREQUESTED_NOTICE = 'If you didn’t ask to sign in, you can ignore this email.';

export function buildSignInMail(to: string, linkUrl: string, verificationCode: string): Mail {
  return {
    to,
    subject: SUBJECT,
    text: [
      SUBJECT,
      `${LINK_INSTRUCTION}\n${linkUrl}`,
      `${CODE_INSTRUCTION}\n${verificationCode}`,
      EXPIRY_NOTICE,
      UNREQUESTED_NOTICE,
    ].join('\n\n'),
    html: renderDocument('Your sign-in link', [
      renderParagraph(LINK_INSTRUCTION),
      renderButton(SUBJECT, linkUrl),
      renderParagraph(CODE_INSTRUCTION),
      renderCode(verificationCode),
      renderParagraph(EXPIRY_NOTICE),
      renderParagraph(UNREQUESTED_NOTICE),
    ]),
  };
}
