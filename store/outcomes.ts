export {
  restoreSales as restoreOutcomes,
  saleLog as entryLog,
} from "@/store/sales"
