import { createTermPattern } from '../text/words.ts';

/** What banks call their columns. A heading only ranks the columns whose values already fit a role. */
export const HEADINGS = {
  date: createTermPattern(`date*, *date, *datum*, *dato, data, fecha, f, dt, day, dag, *dag, *tag, buchung, valuta,
    wertstellung, bokfört, bogført, *päivä, pvm, *tarih*, tanggal, ngày, kuupäev, time, timestamp, posted, created,
    дата, ημερομηνία, ημ νία, תאריך, *تاريخ*, *วันที่*, *日*, *时间*, *일자*, *일시*, *날짜*`),
  settlementDate:
    createTermPattern(`value, valu*, valeur, valor, wert*, post*, complet*, settle*, clear*, process*,
    effective, rente*, arvo*, waluty, due, statement, finished`),
  amount:
    createTermPattern(`amount*, amt, value, sum, total, net, *betrag*, umsatz, montant, somme, importe, monto,
    cantidad, importo, valor, montante, quantia, *bedrag*, belopp, beløb, beløp, summa, määrä, upphæð, kwota, částka,
    objem, suma, összeg, iznos, znesek, tutar*, jumlah, số tiền, сумма, сума, ποσό, סכום, *مبلغ*, *จำนวนเงิน*, *金額*,
    *金额*, *금액*`),
  billedAmount: createTermPattern('bill*, net, settle*, account, card, платежа, картки, счета, חיוב'),
  moneyOut:
    createTermPattern(`debit*, debet*, dr, withdraw*, out, outflow, outgoing*, spent, spend*, expense*, charge*,
    soll, belastung*, lastschrift*, ausgang, ausgänge, ausgabe*, af, uit, uttag, ut, hævet, cargo*, debe, retiro*,
    egreso*, gasto*, saída*, uscit*, addebit*, dare, retrait*, sortie*, dépense*, obciążen*, výdaj*, terhelés, borç,
    isplata, ghi nợ, расход*, списан*, дебет, χρέωση, חובה, مدين, *ถอน*, *出金*, *引出*, *支払*, *支出*, *借方*, *출금*, *찾으신*`),
  moneyIn: createTermPattern(`credit*, kredit*, cr, deposit*, money in, paid in, inflow, incoming*, income,
    received, receipts, lodge*, haben, gutschrift*, eingang, eingänge, einnahme*, bij, insättning*, inn, innskudd, indsat,
    abono*, haber, ingreso*, entrada*, entrat*, accredit*, avere, dépôt*, entrée*, recette*, uznan*, příj*, jóváírás,
    alacak, uplata, ghi có, приход*, поступлен*, зачислен*, кредит, πίστωση, זכות, دائن, *ฝาก*, *入金*, *預入*, *預り*, *預かり*,
    *預け*, *收入*, *存入*, *贷方*, *입금*, *맡기신*`),
  balance:
    createTermPattern(`*balance*, bal, *saldo*, solde, sold, kontostand, zůstatek, zostatok, egyenleg, bakiye*,
    stanje, số dư, остаток, залишок, баланс, υπόλοιπο, *יתרה, *رصيد*, *คงเหลือ*, *残高*, *余额*, *餘額*, *結餘*, *잔액*`),
  currency:
    createTermPattern(`currency, ccy, *währung, waehrung, devise, moneda, divisa, moeda, munt*, valuta, valuutta,
    waluta, měna, deviza*, para birimi, валюта, νόμισμα, *通貨*, *币种*, *통화*`),
  fee: createTermPattern('fee, fees, gebühr*, frais, comisión, commission*, kosten, opłata, комиссия'),
  /** Numbers and currencies that are not what the account was charged. */
  secondary:
    createTermPattern(`original*, orig, origine, ursprüng*, foreign, fremd*, local, instructed, rate, *kurs, koers,
    taux, cambio, cotação, tax, vat, mwst, cashback, points, rewards, limit, кэшбэк, бонусы`),
  identifier:
    createTermPattern(`id, no, nr, num, number, *nummer*, numéro, ref, referen*, code, check, cheque, chq, card,
    account, *konto, compte, cuenta, conto, *rekening, iban, bic, blz, bsb, mcc, zip, serial, doc*, *symbol, branch`),
  direction:
    createTermPattern(`type, *typ, tipo, direction, indicator, sign, sens, natureza, dc, d c, cd, c d, s h, dr, cr,
    debit, debet, af bij, soll, тип, *区分*, *收 支*, *구분*`),
  status: createTermPattern('status, state, statut, état, estado, stato, info, статус, *状态*'),
  category: createTermPattern(
    'categor*, *kategor*, category, категор*, κατηγορία, *分类*, *大項目*, *カテゴリ*',
  ),
  payee:
    createTermPattern(`payee, merchant*, counter party, counterparty, partner*, beneficia*, recipient, vendor, other party,
    name, naam, navn, nom, nombre, *empfänger*, auftraggeber*, begünstigter, beguenstigter, tegenpartij, contrepartie,
    comercio, estabelecimento, mottagare, saaja*, odbiorca, kontrahent*, получатель, контрагент, *交易对方*, *店名*, *가맹점*`),
  description:
    createTermPattern(`*descri*, desc, detail*, narrati*, particulars, title, text, tekst*, beschreibung,
    *zweck*, libellé*, intitulé, concepto, detalle*, movimiento, causale, histórico, lançamento, omschrijving*, beskriv*,
    forklaring, rubrik, selitys, opis*, tytuł*, popis*, közlemény, açıklama, keterangan, описание, опис*, назначение,
    περιγραφή, תיאור, *摘要*, *内容*, *적요*, *내용*`),
  memo: createTermPattern(`memo, note*, remark*, comment*, reference, message, *text, mededeling*, communication, viesti,
    poznámka, zpráva, observa*, *备注*, *メモ*, *商品*`),
  /** Columns that an account's statement has and a card's lacks. */
  accountDetail:
    createTermPattern(`*iban*, bic, swift, sort code, bsb, blz, cheque, check, tegenrekening, counterparty,
    gegenkonto, protiúčet, *zweck*, auftraggeber*`),
  /** Names that describe the user's own account. */
  ownAccount: createTermPattern(
    'account name, account holder, member, cardholder, card holder, bank name, bankname, auftragskonto',
  ),
} as const;
