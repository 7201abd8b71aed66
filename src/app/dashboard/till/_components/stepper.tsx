import { Minus, Plus } from "lucide-react";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";

interface StepperProps {
  /** What is being counted, for screen readers. */
  of: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ of, value, min, max, onChange }: StepperProps): ReactNode {
  return (
    <div className="flex shrink-0 touch-manipulation items-center">
      <Button
        size="icon"
        icon={<Minus />}
        aria-label={`One fewer ${of}`}
        disabled={value <= min}
        onClick={() => onChange(value - 1)}
      />
      <output className="min-w-8 text-center t5-bold tabular-nums">{value}</output>
      <Button
        size="icon"
        icon={<Plus />}
        aria-label={`One more ${of}`}
        disabled={value >= max}
        onClick={() => onChange(value + 1)}
      />
    </div>
  );
}
