import { formatMoney } from '@/domain/values/money';
import { fromStripeMoney } from '@/functions/src/services/paymentsStripe/vocabulary';
import { html, Html } from '../../desk/html';

const STYLE = new Html(`
* { box-sizing: border-box } body { margin: 0; background: #f4f6f9; color: #1f2937; font: 15px/1.5 system-ui, sans-serif }
main { max-width: 460px; margin: 0 auto; padding: 20px 16px 40px; overflow-wrap: anywhere }
nav { display: flex; justify-content: space-between; align-items: center } nav a { padding: 12px 0; color: #4b5563; text-decoration: none }
nav b { padding: 2px 8px; border-radius: 6px; background: #ffe9b8; color: #7a4a00; font-size: 12px }
h1 { margin: 20px 0 4px; font-size: 30px; line-height: 1.2 } p { margin: 0 0 16px; color: #4b5563 }
form, aside { display: grid; gap: 14px; margin-top: 16px; padding: 20px; border-radius: 12px; background: #fff; box-shadow: 0 1px 4px #0002 }
label { display: grid; gap: 4px; font-size: 13px; font-weight: 600 } .pair { display: grid; grid-template-columns: 1fr 1fr; gap: 12px }
input, button { width: 100%; min-height: 46px; padding: 0 12px; border: 1px solid #8b95a5; border-radius: 8px; font: 16px system-ui, sans-serif }
button { border: 0; background: #3a4fd7; color: #fff; font-weight: 600; cursor: pointer } button.quiet { background: #eceffc; color: #2b3bb0 }
[role=alert] { margin: 0; padding: 10px 12px; border-radius: 8px; background: #fdeeed; color: #a8301f }
aside { gap: 6px } h2 { margin: 0 0 4px; font-size: 15px } small { display: block; color: #4b5563; font-weight: 400 }
aside button { padding: 6px 12px; font-size: 14px; text-align: left }`);

export const shownMoney = (money: { amount: number; currency: string }) => {
  const { amount, currency } = fromStripeMoney(money);
  return formatMoney(amount, currency);
};

export const field = (label: string, name: string, value = '') =>
  html`<label>${label}<input name="${name}" value="${value}" required autocomplete="off" /></label>`;

export const hostedPage = (title: string, backUrl: string | null | undefined, content: Html) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${title}</title>
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        <main>
          <nav><a href="${backUrl}">← Back to Leasemoor</a><b>Local stand-in</b></nav>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`.markup;
