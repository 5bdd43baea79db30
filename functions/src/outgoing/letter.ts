import escape from 'escape-html';
import type { Mail } from '../services/mail';

/** What a mail says. Every string is plain text. */
export interface Letter extends Pick<Mail, 'to' | 'replyTo' | 'subject' | 'attachments'> {
  heading: string;
  paragraphs: string[];
  facts?: { label: string; value: string }[];
  action?: { label: string; url: string };
  footnote?: string;
}

const NAVY = '#1E3E5F';
const GOLD = '#CCB88A';
const MUTED = '#5A6A7A';
const RULE = '1px solid #E8E4DC';

const paragraph = (text: string) => `<p style="margin:0 0 16px">${escape(text).replaceAll('\n', '<br>')}</p>`;

const factRow = ({ label, value }: { label: string; value: string }) =>
  `<tr><td style="padding:10px 12px 10px 0;border-top:${RULE};color:${MUTED};vertical-align:top">${escape(label)}</td>
<td style="padding:10px 0;border-top:${RULE};font-weight:600;text-align:right;word-break:break-word">${escape(value)}</td></tr>`;

const button = ({ label, url }: { label: string; url: string }) =>
  `<p style="margin:24px 0"><a href="${escape(url)}" style="display:inline-block;padding:14px 28px;border-radius:12px;background:${NAVY};color:#FFFFFF;font-weight:600;text-decoration:none">${escape(label)}</a></p>`;

const htmlOf = ({ subject, heading, paragraphs, facts = [], action, footnote }: Letter) => `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"><title>${escape(subject)}</title></head>
<body style="margin:0;padding:24px 12px;background:#F2F0EB;color:#2A3D52;font:15px/1.55 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<table role="presentation" cellspacing="0" cellpadding="0" style="width:100%;max-width:560px;margin:0 auto">
<tr><td style="padding:20px 28px;border-radius:16px 16px 0 0;border-bottom:3px solid ${GOLD};background:${NAVY};color:#FFFFFF;font-size:20px;font-weight:700">Lease<span style="color:${GOLD}">moor</span></td></tr>
<tr><td style="padding:28px;border-radius:0 0 16px 16px;background:#FDFCFA">
<h1 style="margin:0 0 16px;color:${NAVY};font-size:22px;line-height:1.3">${escape(heading)}</h1>
${paragraphs.map(paragraph).join('\n')}
${facts.length > 0 ? `<table cellspacing="0" cellpadding="0" style="width:100%;margin:0 0 16px;border-bottom:${RULE}">${facts.map(factRow).join('')}</table>` : ''}
${action ? button(action) : ''}
${footnote ? `<p style="margin:0;color:${MUTED};font-size:13px">${escape(footnote)}</p>` : ''}
</td></tr></table></body></html>`;

const textOf = ({ heading, paragraphs, facts = [], action, footnote }: Letter) =>
  [
    heading,
    ...paragraphs,
    facts.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    action && `${action.label}: ${action.url}`,
    footnote,
    'Leasemoor',
  ]
    .filter(Boolean)
    .join('\n\n');

export function mailOf(letter: Letter): Mail {
  const { to, replyTo, subject, attachments } = letter;
  return { to, replyTo, subject, attachments, text: textOf(letter), html: htmlOf(letter) };
}
