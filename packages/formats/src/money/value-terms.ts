import { isCurrencyCode, parseNumber, type ParsedNumber } from '../text/numbers.ts';
import { createTermPattern, createTermSet, normalizeWords } from '../text/words.ts';

/** -1 for money out and 1 for money in. */
export type Direction = -1 | 1;

const OUT_WORDS =
  createTermSet(`d, dr, db, dbit, debit, debet, debito, s, soll, af, out, outgoing, outflow, money out,
  withdrawal, expense, purchase, sale, charge, fee, ausgang, ausgabe, belastung, lastschrift, cargo, debe, gasto, egreso,
  saída, uscita, addebito, dépense, uttag, obciążenie, výdaj, borç, расход, списание, дебет, χρέωση, 支出, 出金, 借, 출금`);
const IN_WORDS =
  createTermSet(`c, cr, k, crdt, credit, kredit, credito, h, haben, bij, in, incoming, inflow, money in,
  deposit, income, refund, return, eingang, einnahme, gutschrift, abono, haber, ingreso, entrada, entrata, accredito,
  recette, insättning, uznanie, příjem, alacak, приход, пополнение, зачисление, кредит, πίστωση, 收入, 入金, 贷, 입금`);

export function findDirection(text: string): Direction | undefined {
  const word = normalizeWords(text);
  if (text === '-' || OUT_WORDS.has(word)) return -1;
  return text === '+' || IN_WORDS.has(word) ? 1 : undefined;
}

const OUT_TERMS = createTermPattern(
  'debit*, debet*, withdraw*, purchase, fee, compra, achat, transfer out, outgoing, sent',
);
const IN_TERMS = createTermPattern(
  'credit*, kredit*, deposit*, refund*, *gutschrift, transfer in, incoming, received',
);

/** For a column that is known to hold the type of payment, where "Direct debit" is enough. */
export function findDirectionInPhrase(text: string): Direction | undefined {
  const phrase = normalizeWords(text).replace(/(?:credit|debit) card|kreditkarte/, '');
  const [isOut, isIn] = [OUT_TERMS.test(phrase), IN_TERMS.test(phrase)];
  if (isOut === isIn) return findDirection(text);
  return isOut ? -1 : 1;
}

/** Only the symbols that one currency uses. */
const CURRENCIES_BY_SYMBOL: ReadonlyMap<string, string> = new Map(
  Object.entries({
    '€': 'EUR',
    '£': 'GBP',
    '₹': 'INR',
    '₩': 'KRW',
    '₺': 'TRY',
    '₽': 'RUB',
    '₴': 'UAH',
    '₪': 'ILS',
    '₫': 'VND',
    '฿': 'THB',
    R$: 'BRL',
    US$: 'USD',
    zł: 'PLN',
    Kč: 'CZK',
    Ft: 'HUF',
    Rp: 'IDR',
    円: 'JPY',
    원: 'KRW',
  }),
);
/** Ł is what £ becomes when a short Western file is decoded as Central European. */
const OTHER_CURRENCY_SYMBOL =
  /^(?:[a-z]{0,3}\p{Sc}|kr|s?fr|r[sm]?|tl|lei|din|s\/|руб\.?|грн\.?|лв\.?|元|Ł)$/iu;

export function findCurrency(words: readonly string[]): string | undefined {
  return words.map((word) => CURRENCIES_BY_SYMBOL.get(word) ?? word).find(isCurrencyCode);
}

/** A cell with nothing but a currency's code or symbol. */
export function parseCurrency(cell: string): string | undefined {
  const word = cell.normalize('NFKC').replace(/[\s\p{P}]/gu, '');
  return findCurrency([word, word.toUpperCase()]);
}

/** Whether `cell` could name a currency, which a number or a filler such as "-" or "N/A" cannot. */
export function isCurrencyName(cell: string): boolean {
  return /[\p{L}\p{Sc}]/u.test(cell) && !/\d|^(?:n\/?a|none|null)$/i.test(cell);
}

/** A number with nothing beside it but a currency and a direction such as "CR". */
export function parseMoney(cell: string): ParsedNumber | null {
  const number = parseNumber(cell);
  const isKnownAffix = (affix: string): unknown =>
    findCurrency([affix, affix.toUpperCase()]) ?? (OTHER_CURRENCY_SYMBOL.test(affix) || findDirection(affix));
  return number?.affixes.every(isKnownAffix) ? number : null;
}

/** Banks fill the unused one of two amount columns with a dash. */
export function isBlankAmount(cell: string): boolean {
  return /^[-–—]*$/.test(cell);
}

export const FAILED_STATUS =
  createTermPattern(`declined, denied, failed, reverted, rejected, cancel*, void*, abgelehnt,
  storniert, refusé*, annul*, rechazad*, anulad*, recusad*, geweigerd, odrzucon*, отклон*, *关闭*, *失败*`);
export const PENDING_STATUS =
  createTermPattern(`pending, authori*, processing, vorgemerkt, en attente, pendiente, pendente,
  reserv*, in behandeling`);

export const REFUND_TERMS = createTermPattern(
  'refund*, *erstattung, remboursement, reembolso, devolución, estorno, rimborso',
);
/** How a card statement describes the holder's own repayment. */
export const CARD_REPAYMENT_TERMS =
  createTermPattern(`thank*, payment received, pagamento recebido, zahlung erhalten,
  besten dank, merci, gracias, grazie, bedankt`);
export const INCOME_TERMS =
  createTermPattern(`salar*, payroll, paycheck, wage*, deposit*, dividend*, interest paid,
  interest earned, transfer from, gehalt, lohn, salaire, nómina, stipendio, lön, løn, lønn, palkka, wynagrodzenie, mzda, maaş, зарплата`);
export const SPENDING_TERMS =
  createTermPattern(`pos, atm, withdrawal, rent, grocer*, supermar*, coffee, restaurant, card purchase,
  debit card, transfer to, kartenzahlung, miete, retrait, loyer, compra, prelievo, betaalautomaat, kortköp, varekjøp`);

const BALANCE_QUALIFIER =
  '(?:opening|closing|beginning|starting|ending|previous|initial|final|available|ledger|current|account|statement|daily|ancien|nouveau|alter|neuer|anfangs|end|schluss|begin|eind|start|ingaende|utgaende|alg|lopp|alku|loppu|pocatecni|konecny)';
const BALANCE_SUFFIX =
  '(?:as (?:of|at)|(?:brought |carried )?forward|[bc] ?fw?d?|anterior|inicial|iniziale|initial|finale?|atual|actual|precedent|contabile|do dia|poczatkowe|koncowe|a[mlu]|per|vom|on)';
/** Matches a whole normalized cell, so that a shop named "New Balance" stays a payment. */
export const SUMMARY_LABEL = new RegExp(
  `^(?:${BALANCE_QUALIFIER} ?){0,2}(?:balance|saldo|s a l d o|solde|kontostand|zustatek)(?: ${BALANCE_SUFFIX}){0,2}[ \\d]*$|^(?:(?:brought|carried) forward|turnover|kaive|total (?:debits?|credits?)|前?月?繰越|(?:вх|исх)одящии остаток)$`,
);
export const TOTAL_LABEL = createTermPattern(
  'total*, subtotal, totaal, sum, summe, gesamt*, razem, итого, *合計*, *合计*',
);
