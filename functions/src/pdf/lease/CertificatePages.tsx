import { Link, StyleSheet, Text, View } from '@react-pdf/renderer';
import { INK } from '../ink';
import { Facts, Part, Title } from '../Parts';
import type { Fonts } from '../render';
import type { Certificate } from './certificate';
import { MarkInk } from './MarkInk';

export function CertificatePages({ certificate, fonts }: { certificate: Certificate; fonts: Fonts }) {
  const { code, verifyUrl, summary, signers, trail, consent } = certificate;
  return (
    <>
      <Title title="Certificate of completion" />
      <View style={styles.verify}>
        <Text style={styles.caption}>Verification code</Text>
        <Text style={styles.code}>{code}</Text>
        <Link href={`${verifyUrl}#${code}`} style={styles.link}>
          {`Confirm this document at ${verifyUrl}`}
        </Link>
      </View>
      <Facts values={summary} />
      {signers.map(({ name, role, mark, evidence }, index) => (
        <View key={index} wrap={false} style={styles.signer}>
          <View style={styles.signerHead}>
            <View style={styles.half}>
              <Text style={styles.role}>{`Signer ${index + 1} · ${role}`}</Text>
              <Text style={styles.name}>{name}</Text>
            </View>
            <View style={styles.half}>{mark && <MarkInk mark={mark} fonts={fonts} />}</View>
          </View>
          <Facts values={evidence} />
        </View>
      ))}
      {trail.map((part, index) => (
        <Part key={index} {...part} />
      ))}
      <View wrap={false}>
        {consent.map((part, index) => (
          <Part key={index} {...part} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  verify: { gap: 3, padding: 14, marginBottom: 10, borderRadius: 8, backgroundColor: INK.navy },
  caption: { fontSize: 8.5, color: INK.gold },
  code: { fontSize: 18, fontWeight: 700, color: 'white' },
  link: { fontSize: 8.5, color: 'white', textDecoration: 'none' },
  signer: { marginTop: 4, fontSize: 8.5 },
  signerHead: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: 6,
    backgroundColor: INK.wash,
  },
  half: { flex: 1, gap: 2 },
  role: { fontWeight: 700, color: INK.goldText },
  name: { fontSize: 12, fontWeight: 700 },
});
