export { ResultScreen as default } from "~/features/kiosk/result/result-screen";
