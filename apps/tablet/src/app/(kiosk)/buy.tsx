export { BuyScreen as default } from "~/features/kiosk/buy/buy-screen";
