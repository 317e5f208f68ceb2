import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../common/Banner';
import { ModalPage } from '../common/ModalPage';
import { Text } from '../common/Text';
import { spacing } from '../common/theme';
import { LEGAL_DOCUMENTS, type LegalPage } from './legalDocuments';

interface Props {
  page: LegalPage;
  onClose(): void;
}

export function LegalScreen({ page, onClose }: Props): ReactElement {
  const { title, summary, sections } = LEGAL_DOCUMENTS[page];
  return (
    <ModalPage title={title} onClose={onClose}>
      <Banner tone="accent" icon={page === 'privacy' ? ShieldCheck : FileText} message={summary} />
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <Text role="heading" variant="rowTitle">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} tone="secondary" style={styles.paragraph}>
              {paragraph}
            </Text>
          ))}
        </View>
      ))}
    </ModalPage>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, padding: spacing.xs },
  paragraph: { lineHeight: 22 },
});
