export { BoardScreen as default } from "~/features/kitchen/board/board-screen";
