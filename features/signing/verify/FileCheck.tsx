import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { useState } from 'react';
import { Banner, Button, Section, toast } from '@/components/ui';
import { pickFile } from '@/lib/files';

const LARGEST_MEGABYTES = 10;

async function sha256Of(bytes: Uint8Array) {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes));
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function FileCheck({ sha256 }: { sha256: string }) {
  const [checked, setChecked] = useState<{ name: string; matches: boolean } | null>(null);

  async function check() {
    const file = await pickFile(['application/pdf']);
    if (!file) return;
    setChecked(null);
    if (file.size > LARGEST_MEGABYTES * 2 ** 20)
      toast.error(`Choose a file of at most ${LARGEST_MEGABYTES} MB.`);
    else setChecked({ name: file.name, matches: (await sha256Of(await file.bytes())) === sha256 });
  }

  return (
    <Section title="Check your copy" hint="The file is compared on this device. It is not uploaded.">
      {checked?.matches === true && (
        <Banner tone="success" title="This is the original PDF" message={checked.name} />
      )}
      {checked?.matches === false && (
        <Banner
          tone="danger"
          title="This is not the original PDF"
          message={`${checked.name} has been edited, saved again by another program, or is a different document.`}
        />
      )}
      <Button variant="secondary" icon="document-outline" label="Choose a PDF" onPress={check} />
    </Section>
  );
}
