import { CODE_LIFETIME_MINUTES } from '@all-one/domain/account';
import { htmlEscape } from 'escape-goat';
import type { MailMessage } from './mail-sender.ts';

const ADVICE_BY_PURPOSE = {
  'sign-in': "If you didn't ask for it, you can ignore this email.",
  confirmation:
    "It confirms a new password or the deletion of your account. If you didn't ask for it, open Settings, then Devices, and sign the others out.",
};

export type CodePurpose = keyof typeof ADVICE_BY_PURPOSE;

export function buildCodeMessage(to: string, code: string, purpose: CodePurpose): MailMessage {
  const explanation = `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes. ${ADVICE_BY_PURPOSE[purpose]}`;
  return {
    to,
    subject: `${code} is your All One code`,
    text: `Your All One code is ${code}.\n\n${explanation}\n`,
    html: htmlEscape`<div lang="en" style="font-family:system-ui,sans-serif;max-width:28em">
<p>Your All One code is</p>
<p style="font-size:32px;font-weight:700;letter-spacing:4px;margin:0">${code}</p>
<p>${explanation}</p>
</div>`,
  };
}
