import { iconOf } from '@/components/navigation/destination';
import { ListCard, ListRow, Screen } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { SUPPORT, type Tool } from './destinations';
import { useTools } from './useTools';

function ToolList({ tools, tone }: { tools: Tool[]; tone: Tone }) {
  return (
    <ListCard>
      {tools.map((tool) => (
        <ListRow
          key={tool.href}
          title={tool.label}
          subtitle={tool.about}
          icon={iconOf(tool)}
          tone={tone}
          href={tool.href}
        />
      ))}
    </ListCard>
  );
}

export function MoreScreen() {
  return (
    <Screen title="More" width="form">
      <ToolList tools={useTools()} tone="info" />
      <ToolList tools={SUPPORT} tone="neutral" />
    </Screen>
  );
}
