import { ASSET, DEPOSIT, LEASE, MAY, MUST, MUST_NOT } from '../text/vocabulary';
import { wording } from '../text/wording';
import type { TopicId } from '../topics';

interface TopicWording {
  /** How a heading for the topic ends, once words such as "of the premises" are set aside. */
  heading: RegExp;
  /** Sentences that settle the topic. Merely naming it, as in a list of other things, matches none. */
  provision: RegExp;
}

const topic = (heading: string, ...provisions: string[]): TopicWording => ({
  heading: wording(`(${heading})$`),
  provision: wording(...provisions),
});

const SUM = '([$£€₹]|\\d)';
const PAYS =
  '(pay*|paid|responsib*|bear|borne|provid*|furnish*|includ(ed|es)|cover(s|ed)?|arrang*|split|shared?)';
const UTILITY =
  '(utilit(y|ies)|electric(ity)?|hydro|heat(,| and)|water(,| and| charges| bills?| usage| rates)|gas(,| and)|sewer*|internet|council tax)';
const CONSENT = '(consent|permission|approval|prohibited|not (be )?(allowed|permitted))';
const STREET = '(street|st|road|rd|avenue|ave|lane|drive|boulevard|blvd|way|court|terrace)';
const NOT_OF_THE_LEASE = `(?!s?( or \\w+)? ((of|to) )?(this ${LEASE}|the terms))`;
const MONTH = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)*';

export const TOPIC_WORDING: Record<TopicId, TopicWording> = {
  parties: topic(
    'parties|^between',
    'between ~~ (landlord|tenant)',
    `${LEASE} ~~ between ~~ and`,
    "(landlord|tenant)('s)?( full| legal)?( names?)? ?:",
    '(hereinafter|called|referred to as|known as) ~ (landlord|tenant)',
    '(?<=\\()(landlord|tenant)(?=\\))',
    'names? of (landlord|tenant)',
  ),
  asset_description: topic(
    `^((leased|rental|rented|demised|subleased) )?${ASSET}( (address|details|description|information))?|^description`,
    `(identifies|describes) the ${ASSET}`,
    `${ASSET} ~ (located|situated?|known as|described (as|below|in|on)|identified (as|below|in|on)|listed (below|in|on))`,
    `${ASSET} (at|address|no\\.?|number):? ~ \\d`,
    `(leases|subleases|rents|lets|hires|charters|demises|(agrees? to|does) (lease|sublease|sublet|rent|let|hire|charter)) ~~ (${ASSET}|following|located)`,
    `(above|below) (described|identified|listed|mentioned) ${ASSET}`,
    'vin|(vehicle|hull) identification|(serial|registration|tail|hull) (number|no)|make ~ model|square (feet|met*)',
    `(^address(?=:)|rent(s|ing)?|leas(es|ing)|lets) ~ \\d+* ~ ${STREET}`,
  ),
  term: topic(
    '(?<!other )term|duration|(lease|rental|hire|charter|tenancy) period|^period|(start|commencement|end|expiration|expiry) date|commencement',
    `(term|period|${LEASE}) ~ (begin*|commenc*|start*|runs?|effective) ~ (on|from|at|upon|until|${MONTH} \\d+|\\d+)`,
    `(term|duration) (of|is|shall be|will be) ~ \\d+ (calendar )?(day|week|month|year)s?`,
    `(term|duration|period) of (the|this) ${LEASE} (is|shall be|will be)`,
    `(${LEASE}|let|leased|rented) ~ (period of|for) \\d+ (week|month|year)s?`,
    '(begin*|commenc*|start*) ~ (end(s|ing)?|expir*|terminat(es|ing))(?! of)',
    `(is|on|creates?) (an? )?(month to month|week to week|periodic|fixed term)`,
    `\\d+ (month|year) (term|${LEASE})`,
    `from ~ \\d+,? (to|until|through|till) ~ \\d{4}`,
  ),
  rent: topic(
    'rent|rentals?|(rent|rental|lease|hire|charter|(monthly|weekly|daily|hourly)( \\w+)?) (payment|amount|rate|fee|charge|price)s?|^payments?( terms)?',
    `(rent|rentals?|hire|(lease|monthly) payments?|charter (fee|price)|installments?) ~ (of|is|be|at|are) ~ ${SUM}`,
    `(${MUST} pay|pays) ~ (rent|rentals?|hire|charter (fee|price)|lease payments?)`,
    'pay* ~~ \\d ?(per |a |each |every |/ ?)(calendar |flight )?(month|week|day|hour|year|annum)',
    'rent (is|shall be|will be|must be) (due|payable|paid)',
    'rent of ~ per (calendar )?(month|week|year|annum)|(daily|weekly|monthly|hourly) (rental )?rate',
    '(billed|charged|rate) ~ \\d+ ?(per|an?|/) ?(\\w+ )?(month|week|day|hour)',
    '(monthly|weekly) licen[cs]e fee',
  ),
  security_deposit: topic(
    `${DEPOSIT}( amount)?|bond`,
    `${DEPOSIT} ~ (of|is|be|equal*|equivalent|amount*) ~ ${SUM}`,
    `(pay|pays|paid|paying|give|gives|provides?|posts?|lodges?|delivers?|collects?|requires?|holds?|received?|receipt of) ~ ${DEPOSIT}`,
    `${DEPOSIT} ~~ (refund*|returned|repaid|held|protected|lodged|forfeit*|retained|(is|be) (required|due|payable))`,
    `(refund|return|repay|retain|deduct*) ~ ${DEPOSIT}`,
    'no (security |damage )?deposit',
    'deposit(s|ed)? with landlord',
    '(sum|amount|\\d+) ~ as (a )?security',
    'refundable advance|advance (amount|deposit)',
  ),
  late_fee: topic(
    'late( payment| rent)?( fee| charge| penalt(y|ie)| interest)?s?|(overdue|past due|delinquent) (rent|payments?|amounts?)|default interest',
    `late (payment |rent )?(fee|charge|penalt(y|ie))s?:? ~ (${SUM}|appl*|assessed|charged|imposed|due|added|accrue*)`,
    '(pay|incurs?|charged?|assess*|subject to|owes?|impos*|no|result in) ~ late (payment )?(fee|charge|penalt(y|ie))s?(?!,)',
    `(late|overdue|past due|delinquent|unpaid|arrears|delay* (in )?pay*|not (been )?(paid|received)) ~~ (interest (at|of|on|from|will|shall)|(bears?|accrues?|incurs?|attracts?) interest|(fee|charge|surcharge) (of|equal)|penalty)`,
    '((?<!security |s |its |or )interest|penalty|(fee|charge|amount) of ~ \\d+) ~~ (late(?! (fee|charge|return))|overdue|past due|delinquent|arrears|not (paid|received)|of delay)',
    `(paid|received|payments?) ~ after ~~ (fee|charge|penalty)`,
    'pay* (late|after) ~ (extra|additional|fee|charge)',
    'late (fee|charge)s? ~ (if|for any|on any|when|after)',
  ),
  use: topic(
    '(?<!(water|utility|drug) )(uses?|usage)( restrictions?| limitations?)?|purpose|occupancy|(operating|operation|flight|driving) (limitations|restrictions|rules)',
    '(use|used|occupy|occupied|operate|operated) ~ (only|solely|exclusively|strictly)',
    '(only|solely|exclusively) (be )?(use|used|operated?)',
    `${MUST_NOT} (be )?(use|used|utili[sz]e|operate|operated) ~~ (purposes?|business|commercial|illegal*|unlawful*|hire|rac(e|es|ing)|other than|violation)`,
    '(use|used) ~ (for|as) ~ (purposes?|residence|dwelling|home|offices?)',
    'for no other (use|purpose)|(residential|personal|private|business|pleasure) (use|purposes?) only',
    `${MUST_NOT} (drive|fly|sail|take|carry on|conduct|run) ~~ (business|trade|for hire|rac(e|es|ing)|off road|illegal*|unlawful*)`,
    '(let|leased|rented|occupy) ~ (as|for) ~ (dwelling|residence|(residential|commercial|business) (purposes?|use))',
    '(use|operate)* ~ (careful|lawful|proper) ~ manner',
    `${ASSET} ${MUST} (not )?be (used|operated)`,
    'no (other )?(business|trade|commercial (use|activity))(?! day)',
  ),
  maintenance: topic(
    'maintenance( responsibilit*)?|repairs?|upkeep|^care|servicing',
    `${MUST},? ~ (maintain(?! .{0,50}(insurance|polic|coverage|records))|repair|service the|fix)`,
    'keep(s|ing)? ~ (clean|good|sanitary|tidy|tenantable|habitable|working order|airworthy|seaworthy)',
    '(responsib*|pays? for|bear|handles?|perform|carry out|make|makes|take care of) ~ (repairs?|maintenance|upkeep)',
    '(repairs?|maintenance) ~ (responsibility|borne|paid|expense|included|be (carried out|performed|done|attended|handled))',
    'take (good|reasonable|proper|due) care',
    '(landlord|tenant) (fix|fixes|repairs?|maintains)(?! .{0,50}insurance)',
    "(repairs?|maintenance|servicing) ~ (landlord|tenant)'s (own |sole )?cost",
  ),
  utilities: topic(
    'utilit(y|ies)( charges| bills| services| included)?|(electricity|power|energy) (charges|costs|bills)|electricity|outgoings',
    `${PAYS} ~ ${UTILITY}`,
    `${UTILITY} ~~ (paid|payable|responsibility|borne|included|billed|metered|tenant's (name|expense|cost))`,
    'pay* ~~ utility (costs|charges|bills)',
    'pays? (for )?(the |all )?(power|heat|water|gas|trash|broadband)',
  ),
  pets: topic(
    '(pet|animal)s?( (deposit|fee|rent|allowed|addendum|restriction)s?)?',
    'no (pets?|animals?|dogs?|cats?)',
    `(${MUST_NOT}|may (keep|have)|allows?) ~ (pets?|animals?|dogs?|cats?)`,
    `(pets?|animals?|dogs?|cats?) ~~ (allowed|permitted|welcome|is (fine|ok*)|kept|deposit|fee|${CONSENT})`,
  ),
  entry: topic(
    '(?<!(keyless|internet|early) )(entry|access)|^(right )?inspections?|right (enter|inspect)|showings?',
    `landlord ~~ ${MAY} ~ (enter(?! into (a|an|this|any) )|inspect|access|come in*|visit|examine)`,
    `landlord ~ ${MAY} ~~ to (enter|inspect)(?! into (a|an|this|any) )`,
    '(allow|permit|give|grant|let|make)s? ~ landlord ~~ (enter|entry|access|inspect*)',
    'landlord ~ (have|has|given|reserves?) ~ (?<!tenant )(access|right of (entry|inspection))',
    'notice ~ (before|prior to) (enter*|entry|any visit)',
    'available ~ for inspection(?! by tenant)',
    'before landlord (comes? in|enters?|visits?)|be (inspected|entered) by landlord',
  ),
  alterations: topic(
    'alterations?|improvements|^modifications|additions|decorat*|renovations?',
    `(${MUST_NOT}|may) ~~ (alter|alterations?|remodel*|redecorat*|(?<!based |lead )paint(?! hazard| chips)|renovat*|structural changes?)${NOT_OF_THE_LEASE}`,
    `${MUST_NOT} ~ (modify|modifications?|changes?|additions?|improvements?) ~ ${ASSET}`,
    `(alterations?|improvements|painting|renovations?|${ASSET} modifications?|modifications? (to|of) the ${ASSET})${NOT_OF_THE_LEASE} ~~ ${CONSENT}`,
    `no (structural )?(alterations?|additions)${NOT_OF_THE_LEASE}`,
    '(before|consent|permission|approval) ~ ((?<!based |lead )paint(ing)?|(make|making) ~ (alterations?|improvements))',
  ),
  assignment: topic(
    'assignments?|sublet*|subleas(ing|es)|^transfers?|assignability',
    `(${MUST_NOT}|tenant may) ~~ (assign|assigning|sublet*|subleasing|underlet|sub ?(charter|hire|rent|licen[cs]e)|part with)`,
    `(${MUST_NOT}|tenant may) (\\w+,? (or )?){0,3}(sublease|lend|loan|rent out|re ?rent|be (assigned|subleased|transferred)|transfer (this|the|any|its))`,
    `(assignment|subletting|subleasing|sublending|sub ?(chartering|hiring)) ~~ ${CONSENT}`,
    'no (assignment|sublet*|subleas*)|(not|non) ?(assignable|transferable)',
    '(approval|consent|permission|no power) ~ to (sublet|sublease|assign|transfer this)',
  ),
  insurance: topic(
    'insurance( (coverage|requirements?|required))?|^coverage',
    `(maintain|carry|carries|obtain|purchase|procure|provide|keep|have|hold|take out|get|buy|secure|arrange|responsible for|proof of)* ~ insurance`,
    `${MUST} ~~ (liability|hull|property|contents|collision|comprehensive) (insurance|coverage)`,
    'insurance ~ (deductible|required|recommended|encouraged|cover*|includ(ed|es)|provided|maintained)',
    '(be|is|are|fully) insured|keep ~ insured|(to|shall|must|will|not) insure(?! that)',
  ),
  indemnity: topic(
    'indemni*|hold harmless',
    'indemnif(y|ies|ied)',
    '(hold|save|keep|held)s? ~~ harmless',
    '(defend|reimburse|protect) landlord ~ (against|from|for) ~ claims?',
  ),
  casualty: topic(
    'casualty|destruction|^(risk |total )?loss|^fire|^accidents?',
    '(destroyed|destruction|casualty|uninhabitable|untenantable|unfit|total loss|by fire|stolen) ~~ (terminat*|abate*|end|ends|rent|pay*|repair*|replace*)',
    '(bears?|assumes?) ~ risk of ~ (loss|damage)',
    `(responsible|liable) for ~ (loss|theft) ~ ${ASSET}`,
  ),
  default: topic(
    'defaults?|breach*|remedies|forfeiture|reentry|evictions?|repossession|noncompliance|nonpayment|violations?',
    '(default*|breach*|violat*|fail*|nonpayment|arrears|(does|do) not (pay|comply)|unpaid|breaks?) ~~ (terminat*|evict*|reent*|repossess*|(re)?take (back|possession)|seize|eject|remove tenant|shall vacate|remedies|cure|cancel*|revoke|end (this|the))',
    '(terminat*|evict*|repossess*|end (this|the)) ~~ (if|for|upon|event|case) ~ (default*|breach*|violat*|fails?|nonpayment)',
    'events? of default|(is|be) in default (if|under)|(constitutes?|considered|deemed) (a )?(material )?default',
  ),
  termination: topic(
    'terminat(ion|ing)( (notice|fee|option))?|cancell?ations?|^ending( early)?|^break(ing)?|notice (period|vacate|quit)',
    `${MAY} ~ (terminate|cancel|end (this|the|it))`,
    '(may|can) (only |also )?be (terminated|cancell?ed|ended|determined)|terminable',
    '(terminate|end|cancel|vacate|move out|leave) ~ (by giving|with|upon|on) ~ notice',
    'notice ~ (to (terminate|vacate|end|quit)|of (termination|intent*)|(before|prior to) (moving|leaving|vacating))',
    'early termination (fee|charge)',
  ),
  renewal_or_holdover: topic(
    'renewals?( (option|term)s?)?|hold(ing)? ?over|extensions?|option (renew|extend)|overholding',
    'hold(s|ing)? ?over|overhold*',
    `(${LEASE}|term|period) ~~ (renews?|renewed|renewable|(be|is) extended)`,
    `${MAY} (renew|extend (the|this))`,
    '(continues?|converts?|becomes?|automatically|reverts?|thereafter|after|remains?|rolls?) ~~ (month to month|periodic tenancy|monthly tenancy|at sufferance)',
    '(remains?|stays?|continues?|keeps?|retains?) ~ (after|beyond|past) ~ (expir*|end|ends|term)',
    '(late|delay* (in|on|of)) (return*|redeliver*)|(returns?|redeliver*) ~ late(?! (fee|charge))',
    'options? to (renew|extend)|renews automatically|automatically renews',
  ),
  return_condition: topic(
    'surrender|^return( condition)?|redelivery|mov(e|ing) out|yield* up',
    `(return|surrender|redeliver|deliver up|yield up|hand (back|over)|leave|vacate)* ~~ (condition|wear and tear|clean)`,
  ),
  notices: topic(
    '^((legal|formal|written|giving|service|serving|delivery) )?notices|^notice|address(es)? (notices?|service)|(method|manner|form|service|delivery) notice|^communications',
    '(all|any|every|each) (\\w+ ){0,2}notices? ~~ (in writing|delivered|sent|served|addressed|mailed)',
    'notices ~ (in writing|delivered|sent|served|addressed|mailed|given|go to|by e ?mail)',
    '(notices?|notifications) ~~ ((certified|registered|first class) (\\w+ )?(mail|post)|(hand|personal*) deliver*|delivered (personally|by hand)|courier|following address*)',
    'address* for ~ (notices?|service)',
    '(send|deliver|mail) notices to|notices? ~ (effective|deemed|treated as) ~ (mailing|posting|receipt|received|delivery|served|given)',
  ),
  governing_law: topic(
    '(governing|applicable|choice|controlling|proper) laws?|jurisdiction|^law',
    'governed ~~ laws?|(construed|interpreted|enforced) ~ (under|accord*|by|pursuant) ~ laws?',
    'laws? ~ (governs?|appl(y|ies) to this)|laws? ((shall|will) apply|applies)(?=\\W{0,2}$| and)',
    `${LEASE} ~ (governed by|subject to|made under) ~ (laws? of|(?<!applicable )law(?=\\W{0,2}$)|act|code)`,
    '(exclusive )?jurisdiction of ~ courts?|courts? ~ have ~ jurisdiction',
  ),
  association: topic(
    'association( (rules|approval))?|hoa',
    '(association|hoa|condominium|strata|body corporate) ~ (rules|by ?laws|declaration|approv*|documents)',
  ),
  operating_expenses: topic(
    'operating (expenses|costs)|common area (maintenance|costs|charges)|cam( charges)?|service charge',
    '(pay*|share|bears?|includ*) ~~ (operating (expenses|costs)|common area (maintenance|costs|charges|expenses)|(real estate|property|realty) taxes)',
    'triple net|nnn|gross lease',
  ),
  subordination: topic(
    'subordination|estoppel( certificates?)?|attornment',
    'subordinated? to|estoppel certificate',
  ),
  title: topic(
    'ownership',
    '(title|ownership) ~ (remains?|stays?|vest*|pass*|retain*)',
    '(retains?|keeps?|holds?|no|not acquire) ~ (title|ownership)',
    "(remains?|is|be) ~ (property of landlord|landlord's (sole |exclusive )?property)",
    'landlord owns',
  ),
  warranty: topic(
    'warrant(y|ies)( disclaimer)?',
    'merchantab*|(no|disclaims?) ~ warrant(y|ies)|as is,? (where is|condition|basis)',
  ),
  mileage: topic(
    'mileage( (allowance|limit))?',
    '(miles|kilomet*|km) (per|a|each)|(per|each) (\\w+ )?(mile|kilomet*|km)|(excess|unlimited) (mileage|miles)',
  ),
  navigation_limits: topic(
    '(navigation*|cruising|sailing|trading) (limits?|area|range)|waters',
    '(navigation*|cruising|sailing|trading) (limits?|area|range)|(within|outside|beyond|only|leave) ~ (waters|nautical miles)',
  ),
  operational_control: topic('operational control', 'operational control'),
};
