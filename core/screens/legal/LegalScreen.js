import { config } from "@config";
import { ScrollScreen } from "@core/components/layout/ScrollScreen";
import { Section } from "@core/components/ui/Section";
import { Text } from "@core/components/ui/Text";
import { buildLegalDocument } from "@pleins-phares/functions/domain/legal/documents";
import { colors } from "@themes";
import { useTranslation } from "react-i18next";

const DOCUMENT_NAMES_BY_ROUTE = { Terms: "terms", PrivacyPolicy: "privacy" };

export default function LegalScreen({ route }) {
  const { i18n } = useTranslation();
  const { title, revision, sections } = buildLegalDocument(DOCUMENT_NAMES_BY_ROUTE[route.name], {
    language: i18n.language,
    contactEmail: config.contactEmail,
  });
  return (
    <ScrollScreen>
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text variant="overline" color={colors.accent}>
        {revision}
      </Text>
      {sections.map(({ heading, paragraphs }) => (
        <Section key={heading} title={heading}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color={colors.textSecondary} selectable>
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
    </ScrollScreen>
  );
}
