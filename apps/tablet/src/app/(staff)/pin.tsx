export { PinScreen as default } from "~/features/settings/pin-screen";
