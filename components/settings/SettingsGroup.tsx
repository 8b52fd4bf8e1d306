import { Children, Fragment, type ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { Section } from "@/components/ui/Section";

/** A titled card of rows, with a rule between each two. */
export function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Section title={title}>
      <Card gap="none" paddingVertical="xs">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
