import { typeface, type ToneName } from "@/theme/tokens";
import { Icon, type IconName } from "./icon";
import { Row } from "./stack";
import { Text } from "./text";

export function RemarkLine({ icon, tone, text }: { icon: IconName; tone: ToneName; text: string }) {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} size={typeface.note.lineHeight} ink={tone} />
      <Text variant="note" weight="medium" ink="second">
        {text}
      </Text>
    </Row>
  );
}
