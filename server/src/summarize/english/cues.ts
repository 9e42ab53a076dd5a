// Wording that shows what a sentence does. Patterns are case-sensitive, which makes them faster.

const PAPER =
  '(?:study|review|Review|Series|Seminar|Personal View|article|paper|report|work|trial|analysis|chapter|overview|guidelines?|statement|perspective|commentary|update|manuscript)';
const SURVEY =
  '(?:review|discuss|summari[sz]e|highlight|outline|overview|cover|focus|address|explore|present|describe|provide|examine|consider|synthesi[sz]e|offer|introduce)';

/** Says in so many words what the authors set out to do. */
export const STATED_AIM = new RegExp(
  '\\b(?:aim(?:ed|s|ing)? (?:to|at)|(?:[Aa]ims?|[Oo]bjectives?|[Pp]urposes?|[Gg]oals?) (?:of (?:th|our)|(?:here )?(?:was|is|were|are) to)|' +
    'sought to|seeks? to|set out to|hypothesi[sz]e|(?:designed|undertaken|conducted|performed|intended) to|[Ww]e asked)|' +
    '^To (?!date|our|the|this|what)[^,]*(?:$|, (?!.*\\b(?:we|was|were)\\b))',
);

/** The authors speak of their own work. */
export const OWN_WORK = new RegExp(
  `\\b(?:[Ww]e (?!(?:still |now |do not |currently )?(?:know|lack|need|understand)|(?:have )?(?:previously|recently))|` +
    `[Hh]ere(?:in)?,|(?:[Tt]his|[Oo]ur|present|current) (?:[\\w,-]+ ){0,5}${PAPER}\\b|[Tt]he authors)|^To (?!date|our|the|this day)`,
);

/** A review's account of what it covers. */
export const SCOPE = new RegExp(
  // Each form starts at its rarest word and looks back from there, which is several times faster.
  `(?:review|discuss|summari[sz]e|outline)(?:(?<=\\b(?:[Ww]e|I|${PAPER}|authors) (?:\\w+ )?(?:will |aims? to )?\\w+)|e?d\\b(?<=\\b(?:is|are|be) (?:also |\\w+ly )?\\w+))|` +
    `(?:[Rr]eview|Seminar|article|chapter|overview|paper),? (?:we )?(?:\\w+ly |also |will |aims? to )?${SURVEY}(?:e?s)?\\b`,
);

/** "Here we show that": the main finding of a laboratory paper. */
export const CLAIM =
  /\b[Ww]e (?:\w+ )?(?:show|showed|demonstrated?|found|find|identif(?:y|ied)|discover(?:ed)?|reveal(?:ed)?|uncover(?:ed)?|observed?|provide evidence|report (?:here )?that)\b/;

export const REMARK =
  /^(?:Strikingly|Interestingly|Surprisingly|Notably|Importantly|Unexpectedly),/;

/** An aim in the passive, which only counts among the opening sentences. */
export const STUDIED =
  /\b(?:was|were) (?:\w+ly )?(?:studied|investigated|examined|evaluated|analy[sz]ed|assessed)/;

/** The open question that leads up to a study. */
export const GAP =
  /\b(?:un(?:known|clear|certain|explored)|not (?:\w+ ){0,2}(?:known|clear|understood|established|studied)|poorly|little|limited|lack|elusive|controvers|whether|remains? to|yet to|no (?:\w+ ){0,3}stud)/i;

export const CONCLUDING =
  /^(?:In (?:conclusion|summary)|Overall|Taken together|Together|Collectively|Altogether)\b|\b[Ww]e conclude|^(?:These|Our|The) (?:\w+ )?(?:results|findings|data|observations) (?:\w+ )?(?:suggest|indicate|support|highlight)/;

/** Something was or will be done, as opposed to a timeless statement. */
export const DEED =
  /\b(?:[Ww]e|was|were|had|will|underwent|using|Using|(?<!\b(?:is|are|been|be) (?:\w+ )?)[a-z]{3,}ed)\b/;

/** Cannot be understood without the sentence before it. */
export const LEANING =
  /^(?:(?:\w+ ){1,3}(?:also|then) |And|However|But|Yet|Nevertheless|Nonetheless|Conversely|Instead|Similarly|Likewise|Otherwise|(?:In|By) (?:contrast|comparison),|On the (?:other hand|contrary)|Th(?:is|ese|ose) (?!(?:[\w,/()-]+ ){0,9}(?:study|trial|review|Review|article|paper|report|work|analysis|cohort|survey)\b|(?:was|is) an? )|They|Their|Its|Such|Both (?:were|had|are)|The (?:latter|former|same|remaining|other|corresponding)|(?:Of|Among|In|For|Under) (?:these|those|them|which)\b(?! with)|To (?:address|test|answer|overcome) th(?:is|ese)(?:,| \w+,)|Similar (?:results|findings)|[^.]{0,40}, (?:these|however)\b)/;

/** Takes back part of the sentence before it. */
export const QUALIFYING =
  /^(?:However|But|Nevertheless|Nonetheless)\b|^(?:.{0,80})\b(?:no longer|attenuated after|disappeared after|did not (?:remain|persist|survive)|not (?:retained|sustained|maintained))/;

export const PRIMARY =
  /\b(?:[Pp]rimary|coprimary|[Mm]ain|[Pp]rincipal) (?:[\w-]+ ){0,3}(?:outcome|end ?-?point|analysis|variable|measure)/;
export const SECONDARY =
  /\b(?:[Ss]econdary|[Ss]ubgroup|[Ee]xploratory|[Pp]ost.hoc|[Ss]ensitivity analys)/;
export const HARM =
  /\b(?:[Aa]dverse|[Ss]ide.effect|tolerated|[Ss]afety|[Ss]ymptomatic intra|[Mm]ajor bleeding)/;
export const STATISTIC =
  /\b(?:CI|CrI|a?[HOR]R|AUC|[Pp]\s?[<=>≤]|confidence interval|(?:odds|hazard|risk) ratio|sensitivity)/;
export const NULL_RESULT =
  /\b(?:[Nn]o (?:\w+ ){0,2}(?:differen|benefit|effect|evidence)|not (?:\w+ ){0,2}(?:differ|signific)|(?:was|were) (?:\w+ )?(?:similar|the same|comparable))/;
export const FINDING =
  /\b(?:[Ss]ignific|associat|[Cc]ompared|than\b|v(?:s|ersus)\b|differ|correlat|predict|improve|reduc|increas|decreas|higher|lower|greater|similar|the same|should|recommend|[Ww]e (?:show|f[iou]+nd|demonstr|identif))/;
/** Who took part, which is no finding. */
export const BASELINE =
  /\b(?:(?:were|was|[Ww]e) (?:\w+ )?(?:enrolled|included|screened|recruited|random|assigned|analy[sz]ed|eligible)|underwent random|met (?:the )?(?:inclusion|eligib)|(?:[Mm]ean|[Mm]edian) (?:\S+ )?age|[Bb]aseline characteristics)/;

export const DESIGN =
  /(?:[Rr]andomi[sz]ed|[Pp]lacebo|-blind|[Oo]pen-label|[Cc]ohort|[Cc]ase.control|[Cc]ross-sectional|spective|[Mm]eta-analys|[Ss]ystematic|search|[Pp]hase [1-4I])/;
export const ALLOCATION =
  /\b(?:[Rr]andomly (?!s)|randomi[sz]ed (?:\S+ )?to|assigned|allocated|divided into|[Gg]roup [1AI]\b)/;
export const SAMPLE =
  /\d (?:[\w-]+ ){0,3}(?:patients|participants|adults|children|people|individuals|subjects|cases|controls|women)\b|\b[Nn]\s?=|\b(?:eligible|aged)\b/;
export const ANALYSIS =
  /\b(?:regression|[Ss]tatistic|tests?\b|software|SPSS|Kaplan|ANOVA|approved|consent|masked to)/;
