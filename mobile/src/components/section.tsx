import type { ReactNode } from "react";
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
  return (
    <Column>
      <Row>
        <Column fill gap="xs">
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
