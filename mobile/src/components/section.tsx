import type { ReactNode } from "react";
import { useLargeText } from "@/hooks/use-screen-size";
import { Column, Row } from "./stack";
import { Text } from "./text";

interface SectionProps {
  overline: string;
  title?: string;
  /** A figure or small action, on the right. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({ overline, title, aside, children }: SectionProps) {
  const largeText = useLargeText();
  return (
    <Column>
      <Row wrap={largeText} spread>
        <Column fill={!largeText} gap="xs" style={{ maxWidth: "100%" }}>
          <Text role="heading" aria-level={2} variant="overline" ink="accent">
            {overline}
          </Text>
          {title ? <Text variant="title">{title}</Text> : null}
        </Column>
        {aside}
      </Row>
      {children}
    </Column>
  );
}
