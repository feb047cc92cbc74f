export { toSearchText } from '@/contract/rules/searchText';
