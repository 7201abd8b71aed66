export { UnpairScreen as default } from "~/features/settings/unpair-screen";
