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

/** The authors speak of what they did before. */
export const EARLIER_WORK = /\b(?:[Pp]revious|[Pp]rior|[Ee]arlier|In an? (?:\w+ )?(?:study|trial))/;

/** A review's account of what it covers. */
export const SCOPE = new RegExp(
  // Each form starts at its rarest word and looks back from there, which is several times faster.
  `(?:review|discuss|summari[sz]e|outline)(?:(?<=\\b(?:[Ww]e|I|${PAPER}|authors) (?:\\w+ )?(?:will |aims? to )?\\w+)|e?d\\b(?<=\\b(?:is|are|be) (?:also |\\w+ly )?\\w+))|` +
    `(?:[Rr]eview|Seminar|article|chapter|overview|paper),? (?:we )?(?:\\w+ly |also |will |aims? to )?${SURVEY}(?:e?s)?\\b`,
);

/** "Here we show that": the main finding of a laboratory paper. */
export const CLAIM =
  /\b[Ww]e (?:\w+ )?(?:show|showed|demonstrated?|found|find|identif(?:y|ied)|discover(?:ed)?|reveal(?:ed)?|uncover(?:ed)?|observed?|provide evidence|report (?:here )?that)\b|^(?:Our|The) (?:research|results|data|findings) (?:show|demonstrat|indicat|reveal)/;

/** An aim in the passive, which only counts among the opening sentences. */
export const STUDIED =
  /\b(?:was|were) (?:\w+ly )?(?:studied|investigated|examined|evaluated|analy[sz]ed|assessed)/;

/** An aim within the methods: "We conducted a trial to evaluate…". */
export const PURPOSE =
  /\b(?:to|[Ww]e|trial|study) (?:\w+ly )?(?:evaluat|assess|determin|investigat|examin|compar|test|explor)(?:e|ed|es|ing)? (?:whether|the (?:\w+ )?(?:effica|effect|safety|association|relation|impact|role|risk))|\b(?:trial|study|analysis|review)\b[^.]{0,60} to (?:evaluate|assess|determine|investigate|examine|compare|test)\b|^(?:This|The present|In this) study,? (?:we )?(?:investigat|examin|evaluat|assess|explor|compar)/;

/** The open question that leads up to a study. */
export const GAP =
  /\b(?:un(?:known|clear|certain|explored)|not (?:\w+ ){0,2}(?:known|clear|understood|established|studied)|poorly|little|limited|lack|elusive|controvers|whether|remains? to|yet to|no (?:\w+ ){0,3}stud)/i;

/** Something was or will be done, as opposed to a timeless statement. */
export const DEED =
  /\b(?:[Ww]e|was|were|had|will|underwent|using|Using|(?<!\b(?:is|are|been|be) (?:\w+ )?)[a-z]{3,}ed)\b/;

/** Cannot be understood without the sentence before it. */
export const LEANING =
  /^(?:(?:\w+ ){1,3}(?:also|then) |And|However|But|Yet|Nevertheless|Nonetheless|Conversely|Instead|Similarly|Likewise|Otherwise|(?:In|By) (?:contrast|comparison),|On the (?:other hand|contrary)|Th(?:is|ese|ose) (?!(?:[\w,/()-]+ ){0,9}(?:study|trial|review|Review|article|paper|report|work|analysis|cohort|survey)\b|(?:was|is) an? )|They|Their|Its|Such|Both (?:were|had|are)|The (?:latter|former|same|remaining|other|corresponding)|(?:Of|Among|In|For|Under) (?:these|those|them|which)\b(?! with)|To (?:address|test|answer|overcome) th(?:is|ese)(?:,| \w+,)|Similar (?:results|findings)|[^.]{0,40}, (?:these|however)\b)/;

/** Points back from anywhere in a sentence: "We tested these factors". */
export const POINTING =
  /\b(?:[Tt]h(?:is|ese) (?!(?:(?!(?:is|was|of|in|the|we) )[\w,/()-]+ ){0,7}(?:study|trial|review|Review|Seminar|article|paper|report|work|analysis|cohort|survey|guideline|chapter|research|case)\b|(?:was|is) an? )|[Ss]uch (?!as|that)|the (?:latter|former))|^(?:Therefore|Thus|Hence|Accordingly|Consequently|As a result)\b|\b(?:therefore|thus)\b/;

/** Takes back part of what came before it. */
export const QUALIFYING =
  /^(?:However|But|Yet|Nevertheless|Nonetheless|Conversely|Unfortunately|Despite th|(?:In|By) contrast|On the (?:other hand|contrary))|^[^.]{0,60}, (?:however|though)\b/;
/** Weakens a conclusion, wherever it stands. */
export const DOUBT =
  /\b(?:no longer|attenuated after|disappeared after|did not (?:remain|persist|survive)|not (?:retained|sustained|maintained)|with caution|cautiously|[Cc]aution is|very uncertain|low.(?:certainty|quality)|(?:certainty|quality)\b.{0,40} low)/;

export const HARM =
  /\b(?:[Aa]dverse (?:\w+ )?(?:event|effect|reaction)|[Ss]ide.effect|[Tt]oxicit|[Hh]arms?\b|[Ss]afety (?:concern|signal)|[Ss]ymptomatic intra|(?:increased?|higher|greater|more|excess)\b.{0,40}(?:bleeding|ha?emorrhage|mortality|death))/;
export const NULL_RESULT =
  /\b(?:[Nn]o (?:\w+ ){0,2}(?:differen|benefit|effect|evidence|improv|reduction|advantage|impact)|not (?!only)(?:\w+ ){0,2}(?:differ|signific|improv|reduc|superior|support|[ae]ffect|efficac|slow|prevent|alter\b|better|me?et\b|reach|achiev|translat)|failed to|ineffective|lack of (?:\w+ )?(?:effica|effect|benefit))/;
export const STATISTIC = /\b(?:CI|CrI|a?[HOR]R|AUC)\b.{0,4}\d|\b[Pp]\s?[<=>≤]|confidence interval/;
export const STOPPED =
  /\b(?:terminated|stopped|halted|futility|(?:closed|ended|discontinued) (?:early|premature))/;
export const RECOMMENDING = /\b(?:recommend(?:s|ed)?|should|(?:[Ww]e|panel) suggests?)\b/;
export const ALLOCATION =
  /\b(?:[Rr]andomly (?!s)|randomi[sz]ed (?:\S+ )?to|assigned|allocated|divided into|[Gg]roup [1AI]\b)/;
export const SAMPLE =
  /(?:\d|ty|teen|hundred)(?:-\w+)? (?!(?:million|billion|of|in)\b)(?:[\w-]+ ){0,4}(?:patients|participants|adults|children|infants|individuals|subjects|volunteers|controls|women|men|trials|studies)\b|\b[Nn]\s?=/;

/** How the data were handled, which changes no reader's view of the result. */
export const ROUTINE =
  /\b(?:Cox|regression|[Ss]tatistical|[Cc]hi-square|t.tests?|Mann.Whitney|software|SPSS|Kaplan|ANOVA|ethics committee|review board|informed consent|independently (?:extracted|screened|assessed|selected)|standard (?:Cochrane|methodological)|Data (?:were analy[sz]ed|analysis was \w+) (?:from|between) [A-Z])/;
/** What a sentence of routine may also hold. */
export const ESSENTIAL =
  /\b(?:[Pp]rimary|[Mm]ain|outcome|end ?point|inferior|intention|adjust|random|associat|[Cc]ohort|spective)|\d(?<!\b(?:19|20)\d{1,2})(?!\d)(?!, 20)/;
