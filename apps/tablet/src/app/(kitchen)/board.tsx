export { WaitingScreen as default } from "~/features/pairing/waiting-screen";
