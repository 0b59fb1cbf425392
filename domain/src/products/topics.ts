/** A rule that owners ask about. The patterns are model-compiled. */
interface TopicPatterns {
  /** What to search a signed copy for. */
  keywords: string;
  /** How owners ask. */
  asked: RegExp;
  /** The product's own field for it, which answers first. */
  field?: string;
  /** How contracts say it. A sentence must match the first pattern, and the one that matches the most answers. */
  worded: RegExp[];
}

const SHOP =
  '(mechanic|shop|garage|dealer|dealership|repairer|workshop|technician|facilit(y|ies)|service cent(er|re))s?';

const FAULT_FINDING = [
  /\bdiagnos|tear.?down|dismantl|disassembl|strip(ping)?.?down|exploratory|investigat/i,
  /responsib|your (own )?(cost|expense|risk)|not (be )?(covered|paid|pay)|will (pay|be paid)|reimburs|only/i,
  /charge|cost|fee|time|labou?r|expense/i,
];

/** A question takes the first topic that it matches. */
export const TOPICS = {
  cancellation: {
    keywords: 'cancellation, refund',
    asked: /cancel|refund|money back|cooling.off|get out of (th|my)|terminat|pro.?rat|changed? my mind|opt out/,
    field: 'cancellation',
    worded: [/cancel|refund/i, /\b(may|can)\b/i, /any time|\byou\b/i],
  },
  transfer: {
    keywords: 'transfer contract',
    asked:
      /transfer|\b(sell|selling|sold)\b(?! (me|dealer))|(new|next|second) owner|\bbuyer|trad(e|ing|ed) (it |the car |my car )?in|(another|different|my next) (car|vehicle)|giv(e|ing) (the|my) (car|truck)/,
    field: 'transfer',
    worded: [
      /transfer(r?ed|r?able| (of|the|this|your|to|fee|it)\b)|assignable/i,
      /owner|buyer|purchaser|\bsell/i,
      /\b(may|can)\b/i,
    ],
  },
  afterHours: {
    keywords: 'emergency repairs',
    asked:
      /weekend|after.?hours|(office|you|you're|you are|claims)( is| are)? closed|holiday|s(un|atur)day|emergency repair|out(side)? of (office |business )?hours/,
    worded: [
      /emergency repair|(is|are) closed|(after|outside)( of)?( \w+){0,3}.hours|weekend|holiday/i,
      /next business day|business days?|closed/i,
      /\bcall|contact/i,
    ],
  },
  teardown: {
    keywords: 'teardown, tear down, dismantling, diagnosis',
    asked: /tear(ing)?.?(it )?down|strip(ping)?.?(it )?down|dismantl|disassembl|tak(e|ing) .{0,20}apart/,
    worded: [...FAULT_FINDING, /tear.?down|dismantl|disassembl|strip(ping)?.?down/i],
  },
  diagnosis: {
    keywords: 'diagnosis, diagnostic, teardown',
    asked:
      /diagnos(is|tic|e\b|ing)|\bdiag\b|(find|figur)\w* (out )?(what|the (fault|problem))|fault.finding|scan fee|inspection (fee|charge)/,
    worded: FAULT_FINDING,
  },
  authorization: {
    keywords: 'prior authorization, authorization',
    asked:
      /approv|authori[sz]|pre.?auth|permission|(call|phone|ring|tell|contact|notify)( \w+){0,2} (first|before)|before (the |any |they |i )?(repair|work|start|fix|get)|already (had it|paid|fixed|repaired|did|done|got it)|go.ahead|without (call|ask|tell)/,
    worded: [
      /authori[sz]ation|approval|pre.?(authori[sz]|approv)|(be|been|not|un) ?(authori[sz]ed|approved)|authority/i,
      /prior|before|first|without/i,
      /must|obtain|call|contact/i,
      /repair|work|service/i,
    ],
  },
  maintenance: {
    keywords: 'maintenance records, service history',
    asked:
      /\brecords?\b|receipts?|service (history|book)|log.?book|proof of|(miss|skip|forg[eo]t|late|overdue|behind)\w* .{0,25}(oil|servic|maint)|(own|myself).{0,15}(oil|servic|maint)|(oil|servic|maint).{0,20}(myself|late|overdue)|how often|(oil|servic\w+) every|be serviced|(keep|stay).{0,25}(valid|in force|active)|(have|need|required?) to (service|maintain|get it serviced)|what maintenance|maintenance (do i|is required|requirement|schedule)/,
    worded: [
      /(maintenance|service|servicing) (records?|receipts?|history|log|schedule)|(records?|receipts?|proof|invoices).{0,80}(maint|servic(ed|ing)|oil)|(must|required|fail\w*).{0,60}(maintain|serviced)/i,
      /records?|receipts?|proof|history/i,
      /keep|retain|produce|provide|verif/i,
      /manufacturer/i,
    ],
  },
  ownRepair: {
    keywords: 'licensed repair facility',
    asked: /\bdiy\b|(fix|repair|do|install|replace).{0,20}myself|my own (repair|work)/,
    worded: [/yourself|self.repair|performed by you|licensed/i, /yourself|self.repair|by you/i, /must|take/i],
  },
  laborRate: {
    keywords: 'labor rate',
    asked:
      /labou?r (rate|cost|charge|time|hours)|hourly|(per|an) hour|\blabou?r\b.{0,12}(cover|includ)|(cover|pay).{0,12}labou?r|book time/,
    worded: [/\blabou?r/i, /rate|per hour|hourly/i, /guide|manual|maximum|up to|[$£€]/i],
  },
  payment: {
    keywords: 'reimbursement',
    asked:
      /pay.{0,20}direct|up.?front|reimburs|pa(y|id) (me )?back|who pays the (shop|garage|mechanic|bill)|gets? paid|pay (first|the (shop|garage|mechanic|dealer))/,
    worded: [
      /(we|administrator) .{0,30}(pay|reimburse)|payment (will|is|to)|be (paid|reimbursed)|pays? the (shop|repair|garage)/i,
      /direct|credit card|reimburse/i,
      new RegExp(SHOP, 'i'),
    ],
  },
  repairShop: {
    keywords: 'licensed repair facility, repairer',
    asked: new RegExp(
      `\\b(own|any|local|independent|indy|which|what|regular|usual|preferred|approved|specific|certain|particular|different|another|choose (the|a|my)|pick (the|a|my)|use (a|my|the)) (repair )?${SHOP}\\b(?! (say|said|told|found|think|quote))|(have|need|got) to (go|take it|take the \\w+|bring it) (back )?to|where (can|do|should|to) (i )?(take|go|get|bring|have)|(can|must) i (take|bring|go)\\b.{0,25}${SHOP}|network|can (my|a) .{0,20}(fix|repair|do the (work|repair)|work on)|${SHOP} of my|(at|by) (a|the) dealer\\w*\\W*$`,
    ),
    worded: [
      new RegExp(
        `(licen[sc]ed|authori[sz]ed|approved|certified|registered|participating|selling|any|nearest)( \\w+){0,3} ${SHOP}|${SHOP} of your|(take|return|bring|go).{0,50}${SHOP}`,
        'i',
      ),
      /\b(take|return|bring|go to|deliver|choose|choice|visit)\b/i,
      new RegExp(`\\bany( \\w+){0,3} ${SHOP}|choice`, 'i'),
    ],
  },
  deductible: {
    keywords: 'deductible',
    asked:
      /deduct[ia]ble|\bexcess\b|out.of.pocket|co.?pay|(what|how much) (do|will) i (have to )?(pay|owe)|do i (have to )?pay (any|some)thing|cost me/,
    worded: [/deductible|\bexcess\b(?! of)/i, /must pay|you pay|pay (your|the|any)|per (visit|repair|claim)/i, /[$£€]/],
  },
  waitingPeriod: {
    keywords: 'waiting period',
    asked:
      /waiting|wait (period|before|to)|how soon|(cover\w*|it|plan|contract|warranty) (start|begin|kick)s?( in)?\W*$|kicks? in|right away|just (bought|got|signed|purchased) (th|it)|first (\d+ days|month|week)/,
    worded: [/waiting period|wait period|first \w+( \(\d+\))? days|validation period/i, /waiting/i, /\d+\)? days/i],
  },
  territory: {
    keywords: 'territory, canada, united states',
    asked:
      /canada|mexico|abroad|overseas|europe|france|ireland|out.of.(the )?(state|country|province)|(another|different|other) (state|country|province)|outside (of )?the|\b(usa|the us|the states|united states|alaska|hawaii|puerto rico)\b/,
    worded: [
      /united states|canada|united kingdom|\bU\.?(S\.?A?|K)\b|[Ee]urope|[Tt]erritor|[Gg]eograph|United (States|Kingdom)|Canada|UNITED|CANADA/,
      /outside|within|only|anywhere/i,
    ],
  },
  replacementParts: {
    keywords: 'remanufactured, replacement parts',
    asked:
      /(use[sd]?|get|put|install|fit|be|with|or) (\w+ ){0,2}(used|reman\w*|rebuilt|oem|genuine|aftermarket|junkyard|reconditioned|second.hand|original|new) parts|(used|reman\w*|junkyard|reconditioned|oem|genuine) parts|kind of parts/,
    worded: [
      /like kind|remanufactured|reconditioned|(used|rebuilt|genuine|exchange)( \w+){0,2} (parts|components|units)/i,
      /replacement|option|discretion/i,
    ],
  },
  claimDeadline: {
    keywords: 'submit within days',
    asked: /deadline|how (long|many days).{0,30}(submit|send|file|report|claim|invoice)|time limit|too late/,
    worded: [/within.{0,30}(days|hours)/i, /submit|report|invoice|documentation|notif/i, /claim|repair order/i],
  },
  limit: {
    keywords: 'limit of liability, claim limit',
    asked:
      /\blimits?\b(?<!mileage limit)|\bmax(imum)?\b|\bcap (on|per)|capped|(a|any) cap\b|the most (you|it|they|the)|how many claims|how much (will|does|do) (it|you|they|the \w+) (pay|cover)/,
    worded: [
      /limits? of (our )?liability|(maximum|total|aggregate|our) (\w+ )?(liability|benefit|payout|payable|amount|of all)|claim limit|(not|never) exceed.{0,50}(value|price)|max(imum)?\b.{0,30}[$£€]|[$£€][\d,]+ (per|each|any one) (claim|repair|breakdown)/i,
      /value|price|[$£€]/i,
      /liability|aggregate|claim limit/i,
    ],
  },
  inspection: {
    keywords: 'inspection',
    asked: /inspector|send (an? adjuster|someone)|(you|they) (\w+ ){0,2}inspect/,
    worded: [/inspect/i, /right to|independent/i],
  },
  keepDriving: {
    keywords: 'further damage',
    asked: /(keep|continue|carry on) driving|(still|safe to|ok to|okay to) drive|can i drive (it|on|with)/,
    worded: [/further damage|continued (operation|use|driving)|stop driving|more damage/i, /immediate|stop|prevent/i],
  },
  dispute: {
    keywords: 'arbitration, dispute, complaint',
    asked: /dispute|appeal|arbitrat|complain(t| about)|\bsue\b|denied|deny|ombudsman/,
    worded: [/arbitrat|dispute|appeal|complaint|ombudsman/i],
  },
  missedPayment: {
    keywords: 'non-payment',
    asked: /(miss|late|behind|stop|skip)\w* .{0,15}(payment|paying|instal)/,
    worded: [/non.?payment|(missed|late|fail\w* to make).{0,20}payment/i],
  },
  term: {
    keywords: 'contract term',
    asked:
      /expir|renew|extend (it|my|the)|how long (is|does|am|will) .{0,25}(last|good|cover|valid|run)|when does .{0,20}(end|run out)|mileage limit/,
    worded: [/expires?\b|renew|term of (this|the)|whichever (occurs|comes)/i, /whichever/i],
  },
  claim: {
    keywords: 'claim procedure, claim',
    asked:
      /(how|where).{0,25}\bclaim|(file|make|start|open|submit) a claim|claims? (process|procedure|steps|number|line)|who (do|should) i (call|contact|phone)|what (do|should) i do|what (happens )?(if|when) .{0,12}breaks? down/,
    field: 'claimSteps',
    worded: [/\bclaims?\b|\bcall\b|contact/i, /\bcall\b|contact|report/i],
  },
} satisfies Record<string, TopicPatterns>;

export type Topic = keyof typeof TOPICS;

export const TOPIC_PATTERNS = Object.entries(TOPICS) as [Topic, TopicPatterns][];
