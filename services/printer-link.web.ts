export { virtualLink as printerLink } from "@/services/virtual-link"
