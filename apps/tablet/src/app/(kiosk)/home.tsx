export { HomeScreen as default } from "~/features/kiosk/home/home-screen";
