import { expect, test } from 'vitest';
import { createTransferAccount, listTransactionLines } from '../../../../test/support/transfer.ts';

// Invented rows in the layouts that banks use. The expected results are model-labelled. Unless a case gives
// its own `amounts`, it holds 12.50 out on 14 March, 1,500.00 in on the 15th and 1,040.00 out on the 16th.
const LAYOUTS = {
  'a summary table above the transactions': {
    text: `Description,,Summary Amt.
Beginning balance as of 03/01/2026,,"2,000.00"
Total credits,,"1,500.00"
Ending balance as of 03/16/2026,,"2,447.50"

Date,Description,Amount,Running Bal.
03/01/2026,Beginning balance as of 03/01/2026,,"2,000.00"
03/14/2026,"Shop","-12.50","1,987.50"
03/15/2026,"Employer","1,500.00","3,487.50"
03/16/2026,"Landlord","-1,040.00","2,447.50"`,
  },
  'no header, with a cheque number': {
    text: `"03/14/2026","-12.50","*","","Shop"
"03/15/2026","1500.00","*","","Employer"
"03/16/2026","-1040.00","*","1042","Landlord"`,
  },
  'a card with positive purchases': {
    text: `Trans. Date,Post Date,Description,Amount,Category
03/14/2026,03/15/2026,Shop,12.50,Merchandise
03/15/2026,03/15/2026,INTERNET PAYMENT - THANK YOU,-1500.00,Payments and Credits
03/16/2026,03/18/2026,Airline,1040.00,Travel`,
  },
  'negative credits beside positive debits': {
    text: `Status,Date,Description,Debit,Credit,Member Name
Cleared,03/14/2026,Shop,12.50,,USER A
Cleared,03/15/2026,AUTOPAY,,-1500.00,USER A
Cleared,03/16/2026,Airline,1040.00,,USER A`,
  },
  'French debit and credit columns under a preamble': {
    text: `Téléchargement du 17/03/2026;
Compte de Dépôt carte n° 00000000000;
Solde au 17/03/2026 2 447,50 €

Date;Libellé;Débit euros;Crédit euros;
16/03/2026;"Bailleur

";1\u00A0040,00;;
15/03/2026;"Employeur";;1\u00A0500,00;
14/03/2026;"Shop
";12,50;;`,
  },
  'a trailing minus and a dated footer': {
    currency: 'EUR',
    text: `Buchungstag;Wert;Umsatzart;Begünstigter / Auftraggeber;Verwendungszweck;Betrag;Währung
14.3.2026;14.3.2026;Kartenzahlung;Shop;;12,50-;EUR
15.3.2026;15.3.2026;SEPA-Gutschrift;Firma;März;1.500,00+;EUR
16.3.2026;16.3.2026;Dauerauftrag;Vermieter;Wohnung;1.040,00-;EUR
Kontostand;16.3.2026;;;2.447,50;EUR`,
  },
  'padded cells with zero in the unused column': {
    text: `  Date     ,Narration          ,Value Dat,Debit Amount       ,Credit Amount      ,Chq/Ref Number   ,Closing Balance
 14/03/26  ,Shop               ,14/03/26 ,         12.50     ,          0.00     ,0000407412345678       ,      101987.50
 15/03/26  ,NEFT CR-EMPLOYER   ,15/03/26 ,          0.00     ,       1500.00     ,0000407412345679       ,      103487.50
 16/03/26  ,UPI-LANDLORD       ,16/03/26 ,       1040.00     ,          0.00     ,0000407412345680       ,      102447.50`,
  },
  'Dr and Cr after the amount, with lakhs': {
    text: `Sl. No.,Txn Date,Transaction Remarks,Amount(Rs.),Balance(Rs.)
1,14-Mar-26,Shop,12.50 (Dr),"1,01,987.50 (Cr)"
2,15-Mar-26,Employer,"1,500.00 (Cr)","1,03,487.50 (Cr)"
3,16-Mar-26,Landlord,"1,040.00 (Dr)","1,02,447.50 (Cr)"`,
  },
  'Polish headings with the currency in each cell': {
    currency: 'PLN',
    text: `#Za okres:;
01.03.2026;17.03.2026;
#Waluta;#Wpływy;#Wydatki;
PLN;1 500,00;-1 052,50;

#Data operacji;#Opis operacji;#Rachunek;#Kategoria;#Kwota;
2026-03-16;"Czynsz";"Konto 0000";"Dom";-1 040,00 PLN;;
2026-03-15;"Firma";"Konto 0000";"Wpływy";1 500,00 PLN;;
2026-03-14;"Shop";"Konto 0000";"Zakupy";-12,50 PLN;;`,
  },
  'Swedish row and clearing numbers before the amount': {
    currency: 'SEK',
    text: `* Transaktioner Period 2026-03-01 – 2026-03-17 Skapad 2026-03-17 10:00 CET
Radnummer,Clearingnummer,Kontonummer,Produkt,Valuta,Bokföringsdag,Transaktionsdag,Valutadag,Referens,Beskrivning,Belopp,Bokfört saldo
1,80000,1234567890,"Privatkonto",SEK,2026-03-16,2026-03-16,2026-03-16,"Hyra","Hyra",-1040.00,2447.50
2,80000,1234567890,"Privatkonto",SEK,2026-03-15,2026-03-15,2026-03-15,"Firma","Firma",1500.00,3487.50
3,80000,1234567890,"Privatkonto",SEK,2026-03-14,2026-03-14,2026-03-14,"Shop","Shop",-12.50,1987.50`,
  },
  'Brazilian balance rows among the payments': {
    text: `"Data","Dependencia Origem","Histórico","Data do Balancete","Número do documento","Valor",
"28/02/2026","","Saldo Anterior","","0","2000.00",
"14/03/2026","","Shop","","140301","-12.50",
"15/03/2026","1234-5","Pix - Recebido","","150322","1500.00",
"16/03/2026","","Pagamento de Boleto","","160377","-1040.00",
"31/03/2026","","S A L D O","","0","2447.50",`,
  },
  'Japanese columns without decimals': {
    currency: 'JPY',
    amounts: ['-1250', '+150000', '-104000'],
    text: `日付,内容,出金金額(円),入金金額(円),残高(円),メモ
2026年3月16日,家賃,"104,000",,"244,750",-
2026年3月15日,給与,,"150,000","348,750",-
2026年3月14日,Shop,"1,250",,"198,750",-`,
  },
  'headings in a language that has no vocabulary': {
    text: `თარიღი,დანიშნულება,გასული,შემოსული,ნაშთი
14/03/2026,Shop,12.50,,1987.50
15/03/2026,ხელფასი,,1500.00,3487.50
16/03/2026,ქირა,1040.00,,2447.50`,
  },
  'no header, with the credit column first': {
    text: `03/14/2026,Shop,,12.50,1987.50
03/15/2026,Employer,1500.00,,3487.50
03/16/2026,Landlord,,1040.00,2447.50`,
  },
  'no header, with the balance before the amount': {
    text: `12345678\tEUR\t20260314\t2000,00\t1987,50\t20260314\t-12,50\tShop
12345678\tEUR\t20260315\t1987,50\t3487,50\t20260315\t1500,00\tWerkgever
12345678\tEUR\t20260316\t3487,50\t2447,50\t20260316\t-1040,00\tVerhuurder`,
    currency: 'EUR',
  },
  'a D or K column, with turnover rows': {
    currency: 'EUR',
    text: `"Client account";"Row type";"Date";"Beneficiary/Payer";"Details";"Amount";"Currency";"Debit/Credit";"Transfer reference";"Transaction type";
"EE000000000000000000";"10";"01.03.2026";"";"Opening balance";"2000,00";"EUR";"K";"";"AS";
"EE000000000000000000";"20";"14.03.2026";"Shop";"";"12,50";"EUR";"D";"2026031400000001";"K";
"EE000000000000000000";"20";"15.03.2026";"Employer";"March";"1500,00";"EUR";"K";"2026031500000002";"MK";
"EE000000000000000000";"20";"16.03.2026";"Landlord";"Flat";"1040,00";"EUR";"D";"2026031600000003";"MK";
"EE000000000000000000";"82";"17.03.2026";"";"Turnover";"1052,50";"EUR";"D";"";"K2";
"EE000000000000000000";"86";"17.03.2026";"";"Closing balance";"2447,50";"EUR";"K";"";"LS";`,
  },
  'unsigned amounts whose direction only the balance shows': {
    text: `Date,Details,Amount,Balance
13 Mar 2026,Balance brought forward,,2000.00
14 Mar 2026,Shop,12.50,1987.50
15 Mar 2026,Employer,1500.00,3487.50
16 Mar 2026,Landlord,1040.00,2447.50`,
  },
  'parentheses and a total row': {
    text: `"Date","Type","Check #","Description","Amount","RunningBalance"
"Mar 16, 2026","CHECK","1042","Landlord","($1,040.00)","$2,447.50"
"Mar 15, 2026","ACH","","Employer","$1,500.00","$3,487.50"
"Mar 14, 2026","VISA","","Shop","($12.50)","$1,987.50"
"Transactions Total","","","","$447.50",""`,
  },
  'an operation amount beside the billed one, and a failed row': {
    currency: 'RUB',
    text: `Дата операции;Дата платежа;Номер карты;Статус;Сумма операции;Валюта операции;Сумма платежа;Валюта платежа;MCC;Описание
16.03.2026 10:00:00;16.03.2026;*0000;OK;-10,00;USD;-1040,00;RUB;5734;Сервис
16.03.2026 09:00:00;;*0000;FAILED;-99,00;RUB;-99,00;RUB;5411;Магазин
15.03.2026 10:00:00;15.03.2026;*0000;OK;1500,00;RUB;1500,00;RUB;;Перевод
14.03.2026 10:00:00;14.03.2026;*0000;OK;-12,50;RUB;-12,50;RUB;5411;Shop`,
  },
  'apostrophes in thousands and signed debits': {
    currency: 'CHF',
    text: `Datum von:;="01.03.2026"
Konto:;="CH0000000000000000000"

Datum;Bewegungstyp;Avisierungstext;Gutschrift in CHF;Lastschrift in CHF;Label;Kategorie
16.03.2026;Buchung;"Vermieter";;-1'040;;Wohnen
15.03.2026;Buchung;"Firma";1'500;;;Einkommen
14.03.2026;Buchung;"Shop";;-12.5;;Einkaufen

Disclaimer:
Dies ist kein Kontoauszug.`,
  },
  'a card that names each row purchase or payment': {
    text: `Date,Time,Cardholder,Amount,Points,Balance,Status,Type,Merchant
2026-03-14,1:05 PM,User A,12.50,12,,Posted,Purchase,Shop
2026-03-15,9:00 AM,User A,-1500.00,0,,Posted,Payment,Card issuer
2026-03-16,7:30 PM,User A,1040.00,1040,,Posted,Purchase,Airline`,
  },
  'a date only on the first row of each day': {
    amounts: ['-1250', '+150000', '-100000', '-4000'],
    text: `Date,Transaction type,Description,Paid out,Paid in,Balance
14 Mar 2026,Visa,Shop,£12.50,,£1987.50
15 Mar 2026,Bank credit,Employer,,£1500.00,£3487.50
16 Mar 2026,Standing order,Landlord,£1000.00,,
,Direct debit,Water,£40.00,,£2447.50`,
  },
  'Turkish B and A letters beside a balance': {
    text: `İşlem Tarihi;Fiş No;Açıklama;B/A;İşlem Tutarı;Bakiye
14.03.2026-10:15;F001;Shop;B;12,50 TL;1.987,50 TL
15.03.2026-09:00;F002;Maaş;A;1.500,00 TL;3.487,50 TL
16.03.2026-18:30;F003;Kira;B;1.040,00 TL;2.447,50 TL`,
  },
  'Italian month names and an opening balance row': {
    text: `Data Operazione;Data Valuta;Entrate;Uscite;Descrizione
01 mar 2026;01 mar 2026;2.000,00;;Saldo iniziale
14 mar 2026;14 mar 2026;;-12,50;Shop
15 mar 2026;15 mar 2026;1.500,00;;Stipendio
16 mar 2026;16 mar 2026;;-1.040,00;Affitto`,
  },
  'Czech payment symbols and a bank code': {
    currency: 'CZK',
    text: `"ID pohybu";"Datum";"Objem";"Měna";"Protiúčet";"Kód banky";"KS";"VS";"Poznámka";"Typ"
"26000000001";"14.03.2026";"-12,50";"CZK";"";"";"";"1234";"Shop";"Platba kartou"
"26000000002";"15.03.2026";"1500";"CZK";"123456";"0800";"0138";"202603";"Mzda";"Bezhotovostní příjem"
"26000000003";"16.03.2026";"-1040";"CZK";"654321";"0100";"0308";"77";"Nájem";"Bezhotovostní platba"`,
  },
  'a Chinese wallet with a direction column': {
    text: `账单明细,,,,,
起始时间：[2026-03-01 00:00:00] 终止时间：[2026-03-17 00:00:00],,,,,
交易时间,交易类型,交易对方,收/支,金额(元),当前状态
2026-03-16 10:00:00,转账,房东,支出,¥1040.00,支付成功
2026-03-15 10:00:00,转账,公司,收入,¥1500.00,已收钱
2026-03-14 10:00:00,商户消费,Shop,支出,¥12.50,支付成功`,
  },
  'no header, with cheque numbers and zero fillers': {
    text: `03/14/2026,101,Shop,12.50,0,1987.50
03/15/2026,0,Deposit,0,1500.00,3487.50
03/16/2026,102,Landlord,1040.00,0,2447.50`,
  },
  'no header, with timestamps and their zone': {
    text: `DEBIT,20260314120000[0:GMT],"Shop",-12.50
CREDIT,20260315120000[0:GMT],"Employer",1500.00
CHECK,20260316120000[0:GMT],"CHECK 104",-1040.00`,
  },
  'a sign in a column of its own': {
    text: `Kirjauspäivä|Saaja/Maksaja|+/-|Määrä
14.3.2026|Shop|-|12,50
15.3.2026|Palkka|+|1500,00
16.3.2026|Vuokra|-|1040,00`,
  },
  'a dated row of totals in both columns': {
    text: `Fecha,Concepto,Cargos,Abonos,Saldo
14/Mar/2026,Shop,$12.50,-,"$1,987.50"
15/Mar/2026,Nómina,-,"$1,500.00","$3,487.50"
16/Mar/2026,Renta,"$1,040.00",-,"$2,447.50"
31/Mar/2026,Total,"$1,052.50","$1,500.00",`,
  },
  'an unquoted comma in one description': {
    text: `Date,Description,Amount,Balance
14/03/2026,Shop,-12.50,1987.50
15/03/2026,Employer, Ltd,1500.00,3487.50
16/03/2026,Landlord,-1040.00,2447.50`,
  },
  'a card that marks only its credits': {
    text: `Transaction Date,Posting Date,Billing Amount,Merchant,Merchant City,Merchant Zip,Debit/Credit Flag,SICMCC Code
14/03/2026,15/03/2026,£12.50,Shop,NEWCASTLE UPON TYNE,NE1,,5411
15/03/2026,15/03/2026,"£1,500.00",Issuer,,,C,0000
16/03/2026,17/03/2026,"£1,040.00",Airline,HARMONDSWORTH,UB7,,3005`,
  },
};

test.each(Object.entries(LAYOUTS))(
  'reads %s',
  async (_name, { text, currency = 'GBP', amounts = ['-1250', '+150000', '-104000'] }) => {
    const account = await createTransferAccount();
    expect((await account.planFile(text)).questions).toEqual([]);

    await account.importFile(text);

    const lines = listTransactionLines(account);
    expect(lines.map((line) => line.split(' ')[1])).toEqual(amounts);
    expect(lines[0]).toBe(`2026-03-14 ${amounts[0]} ${currency} Shop`);
  },
);
