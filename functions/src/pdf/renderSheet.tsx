import { Frame, getContentWidth } from './Frame';
import { Part, Title } from './Parts';
import { render } from './render';
import type { PdfSheet } from './sheet';
import { Table } from './Table';

export const renderSheet = (sheet: PdfSheet) =>
  render(sheet, ({ title, subtitle, parts, ...page }, fonts) => (
    <Frame {...page} header={title} fonts={fonts}>
      <Title title={title} subtitle={subtitle} />
      {parts.map((part, index) =>
        part.kind === 'table' ? (
          <Table
            key={index}
            {...part}
            width={getContentWidth(page)}
            isLastPart={index === parts.length - 1}
          />
        ) : (
          <Part key={index} {...part} />
        ),
      )}
    </Frame>
  ));
