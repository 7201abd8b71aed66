"use client";

import { Plus } from "lucide-react";
import { useRouter } from "next/navigation";
import type { ReactNode } from "react";
import { addBookingAction } from "@/actions/desk";
import { FieldRow, TextField } from "@/components/ui/fields";
import { FormDialog } from "@/components/ui/form-dialog";
import { GuestsField } from "./guests-field";

export function AddBooking({ date }: { date: string }): ReactNode {
  const router = useRouter();
  return (
    <FormDialog
      button={{ look: "brand", icon: <Plus />, children: "Add a booking" }}
      title="Add a booking"
      action={addBookingAction}
      withNewId
      defaults={{ label: "", date, start: "", end: "", guestIds: [] }}
      submitLabel="Add booking"
      done="Booking added"
      onDone={(booked) => router.replace(`?date=${booked.date}`)}
    >
      <TextField name="label" label="What is booked" placeholder="Court 2" />
      <FieldRow>
        <TextField name="date" label="Date" type="date" />
        <TextField name="start" label="Start" type="time" />
        <TextField name="end" label="End" type="time" />
      </FieldRow>
      <GuestsField />
    </FormDialog>
  );
}
