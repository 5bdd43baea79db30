import { useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { Banner, Button, goBack, IconButton, Row, Screen } from '@/components/ui';
import { Contents } from '../../document/Contents';
import { Paper } from '../../document/Paper';
import { usePaper } from '../../document/usePaper';
import { EditableLease, type Editable } from '../EditableLease';
import { RemovedSections } from './RemovedSections';
import { SectionSheet } from './SectionSheet';

const NEW_SECTION = ':new';

function Editor(editable: Editable) {
  const { lease, version } = editable;
  const { paper, attachScroller, jumpTo } = usePaper(version.body);
  const { sections } = paper.document;
  const [openId, setOpenId] = useState(useLocalSearchParams<{ section?: string }>().section);
  const section = sections.find(({ id }) => id === openId);
  const path = `/leases/${lease.id}` as const;

  // The title and Key terms come from the answers, so the editor starts at the first section.
  const editablePaper = useMemo(() => {
    const firstId = paper.document.sections[0]?.id;
    const start = paper.blocks.findIndex((block) => block.kind === 'heading' && block.id === firstId);
    return { ...paper, blocks: paper.blocks.slice(Math.max(start, 0)) };
  }, [paper]);
  const renderEditButton = useCallback(
    (id: string) => {
      const title = sections.find((each) => each.id === id)?.title;
      return title ? (
        <IconButton icon="create-outline" label={`Edit ${title}`} onPress={() => setOpenId(id)} />
      ) : null;
    },
    [sections],
  );

  return (
    <Screen
      title="Edit text"
      subtitle={`v${version.number} · ${lease.title}`}
      back={path}
      scrollRef={attachScroller}
      footer={
        <Row justify="between">
          <Contents paper={paper} jumpTo={jumpTo} />
          <Row>
            <Button
              variant="secondary"
              icon="add"
              label="Add section"
              onPress={() => setOpenId(NEW_SECTION)}
            />
            <Button label="Done" onPress={() => goBack(path)} />
          </Row>
        </Row>
      }
    >
      {lease.status === 'out_for_signature' && (
        <Banner
          tone="warning"
          message="The version that you sent stays the one being signed. Edits make a new draft, which nobody sees until you send it."
        />
      )}
      <Banner
        tone="neutral"
        message="Tap a pencil to reword a section. Names, dates and amounts come from your answers."
        secondaryAction={{ label: 'Change answers', href: `${path}/answers` }}
      />
      <Paper paper={editablePaper} besideHeading={renderEditButton} />
      <RemovedSections {...editable} />
      {(section || openId === NEW_SECTION) && (
        <SectionSheet
          {...editable}
          sections={sections}
          section={section}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </Screen>
  );
}

export const EditorScreen = () => (
  <EditableLease title="Edit text">{(editable) => <Editor {...editable} />}</EditableLease>
);
