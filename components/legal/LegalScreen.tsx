import { Column } from "@/components/ui/Column";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";
import type { LegalDocument } from "@/constants/legalDocuments";
import { useServices } from "@/context/ServicesContext";

export function LegalScreen({ content }: { content: LegalDocument }) {
  const { supportEmail } = useServices();
  const sections = [
    ...content.sections,
    { heading: "Contact", paragraphs: [`Write to us at ${supportEmail}.`] },
  ];

  return (
    <Screen header={<StackHeader title={content.title} />} gap="xxl">
      <Text variant="quote">{content.introduction}</Text>
      {sections.map(({ heading, paragraphs }) => (
        <Column key={heading} gap="sm">
          <Text role="heading" variant="cardTitle" tone="accent">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} tone="muted" selectable>
              {paragraph}
            </Text>
          ))}
        </Column>
      ))}
    </Screen>
  );
}
