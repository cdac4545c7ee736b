import { parseCode } from '../digits.ts';
import { refused, type Parsed } from '../parsed.ts';

/**
 * Every PIN code that reaches into the district, with those found only in older lists and three that it
 * shares with a neighbour. Source: Department of Posts, Government of India.
 */
// prettier-ignore
const HOME_PINCODES = new Set([
  732101, 732102, 732103, 732121, 732122, 732123, 732124, 732125, 732126, 732127, 732128, 732138, 732139,
  732140, 732141, 732142, 732143, 732144, 732147, 732150, 732201, 732202, 732203, 732204, 732205, 732206,
  732207, 732208, 732209, 732210, 732211, 732212, 732213, 732214, 732215, 732216, 733124, 733142, 742202,
]);

export function parseHomePincode(text: string): Parsed<string> {
  if (text.trim() === '') return refused('required');
  const code = parseCode(text, 6);
  return !code.ok || HOME_PINCODES.has(Number(code.value)) ? code : refused('outside_malda');
}
