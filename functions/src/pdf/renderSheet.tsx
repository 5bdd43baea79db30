import { Frame } from './Frame';
import { Part, Title } from './Parts';
import { render } from './render';
import type { PdfSheet } from './sheet';

export const renderSheet = (sheet: PdfSheet) =>
  render(sheet, ({ title, subtitle, parts, ...page }, fonts) => (
    <Frame {...page} header={title} fonts={fonts}>
      <Title title={title} subtitle={subtitle} />
      {parts.map((part, index) => (
        <Part key={index} {...part} />
      ))}
    </Frame>
  ));
