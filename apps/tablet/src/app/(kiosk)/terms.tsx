export { TermsScreen as default } from "~/features/kiosk/terms/terms-screen";
