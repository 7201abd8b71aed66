export { RegisterScreen as default } from "~/features/kiosk/register/register-screen";
