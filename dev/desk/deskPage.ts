import type { Stack } from '../stack/stack';
import { html, Html } from './html';
import type { StandIn } from './standIn';

const STYLE = new Html(`
body { margin: 0; background: #faf9f6; color: #2a3d52; font: 15px/1.5 system-ui, sans-serif }
header { display: flex; justify-content: space-between; align-items: center; padding: 16px 24px; background: #1e3e5f; color: #fff }
header a { color: #ccb88a } h1 { margin: 0; font-size: 20px } h2 { margin: 0 0 12px; font-size: 17px } a { color: #1e3e5f }
main { columns: 420px; gap: 16px; max-width: 1400px; margin: 0 auto; padding: 24px }
section { break-inside: avoid; margin-bottom: 16px; padding: 20px; border: 1px solid #e8e4dc; border-radius: 16px; background: #fdfcfa }
table { width: 100%; border-collapse: collapse } td, th { padding: 8px 8px 8px 0; border-top: 1px solid #e8e4dc; text-align: left }
small { display: block; color: #5a6a7a } form { display: inline-block; margin: 2px 4px 2px 0 }
button, input, select { padding: 6px 12px; border: 1px solid #9e8f76; border-radius: 8px; background: #fff; color: inherit; font: inherit }
button { cursor: pointer; white-space: nowrap } button:hover { background: #f2f0eb }`);

export const deskPage = ({ appUrl }: Stack, standIns: StandIn[]) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <link rel="icon" href="data:," />
        <title>Leasemoor dev desk</title>
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        <header>
          <h1>Leasemoor dev desk</h1>
          <a href="${appUrl}">Open the app</a>
        </header>
        <main>
          ${standIns.map(
            ({ panel }) =>
              panel &&
              html`<section>
                <h2>${panel.title}</h2>
                ${panel.render()}
              </section>`,
          )}
        </main>
      </body>
    </html>`;
