import type { Screen } from "@houselights/core/screens/schemas";
import { Volume2, VolumeX } from "lucide-react";
import type { ReactNode } from "react";
import { changeScreenAction, commandScreenAction, unpairScreenAction } from "@/actions/screens";
import { ActionButton } from "@/components/ui/action-button";
import type { AssignmentChoices } from "@/lib/screens/screens";
import { ReplaceTablet } from "./replace-tablet";
import { EditScreen } from "./screen-form";

export function ScreenButtons({ screen, choices }: { screen: Screen; choices: AssignmentChoices }): ReactNode {
  const { deviceId: id, name, online, soundOn } = screen;
  return (
    <div className="mt-x4 flex flex-wrap gap-x1_5 border-t pt-x4">
      <EditScreen screen={screen} choices={choices} />
      <ActionButton
        size="small"
        disabled={!online}
        action={commandScreenAction}
        input={{ id, command: "identify" }}
        done="The screen is showing its name"
      >
        Identify
      </ActionButton>
      <ActionButton
        size="small"
        disabled={!online}
        action={commandScreenAction}
        input={{ id, command: "restart" }}
        done="The screen is restarting"
        confirm={{
          title: `Restart ${name}?`,
          description: "Anyone using it has to start again. Queued bumps are kept, and a waiting update is installed.",
          label: "Restart",
        }}
      >
        Restart
      </ActionButton>
      <ActionButton
        size="small"
        icon={soundOn ? <Volume2 /> : <VolumeX />}
        action={changeScreenAction}
        input={{ id, soundOn: !soundOn }}
        done={soundOn ? "Sound turned off" : "Sound turned on"}
      >
        {soundOn ? "Mute" : "Unmute"}
      </ActionButton>
      <div className="ml-auto flex">
        <ReplaceTablet screen={screen} />
        <ActionButton
          size="small"
          look="plain"
          action={unpairScreenAction}
          input={{ id }}
          done="Screen unpaired"
          confirm={{
            title: `Unpair ${name}?`,
            description: "The tablet forgets your venue, along with anything that it hasn't sent yet.",
            label: "Unpair",
          }}
        >
          Unpair
        </ActionButton>
      </div>
    </div>
  );
}
