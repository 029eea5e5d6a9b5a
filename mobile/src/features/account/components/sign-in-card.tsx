import { useEffect, useState, type ReactNode } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { Card } from "@/components/card";
import { addressAwaitingCode, stopAwaitingCode } from "@/state/account/awaited-code";
import { useUser } from "@/state/account/store";
import { motion, space } from "@/theme/tokens";
import { CodePane } from "./code-pane";
import { EmailPane } from "./email-pane";

const SLIDE = 160;
/** The side that each step slides in from. */
const SIDES = { email: 0, code: 1, otherEmail: -1 };

export function SignInCard({ onSignedIn }: { onSignedIn?(): void }) {
  const user = useUser();
  const [awaited] = useState(addressAwaitingCode);
  const [email, setEmail] = useState(awaited ?? user?.email ?? "");
  const [step, setStep] = useState<keyof typeof SIDES>(awaited ? "code" : "email");

  function showCodeStep(address: string) {
    setEmail(address);
    setStep("code");
  }

  function changeAddress() {
    stopAwaitingCode();
    setStep("otherEmail");
  }

  return (
    <Card flush>
      <SlidingPane key={step} side={SIDES[step]}>
        {step === "code" ? (
          <CodePane email={email} onOtherEmail={changeAddress} onDone={onSignedIn} />
        ) : (
          <EmailPane email={email} autoFocus={step === "otherEmail"} onSent={showCodeStep} />
        )}
      </SlidingPane>
    </Card>
  );
}

function SlidingPane({ side, children }: { side: number; children: ReactNode }) {
  const away = useSharedValue(side);
  useEffect(() => away.set(withTiming(0, { duration: motion.fadeMs })), [away]);
  const sliding = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(away.get()),
    transform: [{ translateX: away.get() * SLIDE }],
  }));
  return (
    <Animated.View style={[{ padding: space.lg, gap: space.lg }, sliding]}>
      {children}
    </Animated.View>
  );
}
