import { writeIcons } from "./icons";
import { writeSounds } from "./sounds";
import { writeTokens } from "./tokens";

await Promise.all([writeTokens(), writeIcons(), writeSounds()]);
