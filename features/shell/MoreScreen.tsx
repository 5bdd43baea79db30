import { iconOf } from '@/components/navigation/destination';
import { ListCard, ListRow, Screen } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { useUser } from '@/hooks/useUser';
import { DESTINATIONS, SUPPORT, type Tool } from './destinations';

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
      <ToolList tools={DESTINATIONS[useUser().role].tools} tone="info" />
      <ToolList tools={SUPPORT} tone="neutral" />
    </Screen>
  );
}
