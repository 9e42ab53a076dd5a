# English, as the number check and the guards read it. docs/summaries.md explains the fields.
numbers:
  groupedBy: ','
  compound: tens units
  and: and
  values:
    0: zero one two three four five six seven eight nine ten eleven twelve
    13: thirteen fourteen fifteen sixteen seventeen eighteen nineteen
  tens: twenty thirty forty/fourty fifty sixty seventy eighty ninety
  scales: { hundred: 2, thousand: 3, million: 6, billion: 9, trillion: 12 }
  implying:
    1: single/once/first both/twice/double/doubled/pair/couple/dual/second triple/tripled/thrice/third
    4: fourth fifth sixth seventh eighth ninth tenth/decade eleventh twelfth/dozen
  endings: fold
  percent: per\s?cent
  phase: phases?
  either: and|or
  counted: days?|weeks?|months?|years?|type|grade

wording:
  denies: not(?! only)|no(?![.-])|never|neither|none|nothing|nobody|without|cannot|\p{L}+n['’]t
  implies:
    - (?:un(?!der(?!$)|i[tqv]|til)|non|im[mp]|irr|asym|atyp|afeb|abnorm)\p{L}*
    - in(?:ab|ac|ad|ap|compl|conc|consis|cor|cur|def|dep|dir|dis|ef|eli|ev|ex|fre|sig|suf|tol|trac|val|vis|vol)\p{L}*
    - (?:lack|fail|absen|negativ|exclu|refus|disagree|prevent|miss)\p{L}*|\p{L}+less(?:ly)?
    - free|nor|not|no|yet|only|until|little|few|poor(?:ly)?|rather|instead|but|despite|remains?
    - naive|naïve|hardly|rarely|elusive|regardless|pending|zero|less|except|otherwise|withdraw\p{L}*|discontinu\p{L}*|avoid\p{L}*|contra-?indicat\p{L}*
  up:
    - \b(?:increas|improv|elevat|enhanc|rais|prolong)
    - \b(?:higher|greater|longer|larger|more|better|rose|rise[sn]?|superior)\b
  down:
    - \b(?:decreas|reduc|declin|worsen|lower|diminish)
    - \b(?:less|fewer|shorter|smaller|worse|poorer|fell|inferior)\b

# International drug names, which a translation may respell and no more.
drugs:
  endings:
    [
      mab,
      nib,
      gepant,
      triptan,
      ditan,
      racetam,
      azepam,
      azolam,
      barbital,
      xaban,
      gatran,
      grel,
      grelor,
      teplase,
      kinase,
      parin,
      statin,
      sartan,
      pril,
      olol,
      dipine,
      imod,
      rsen,
      siran,
      parvovec,
      cycline,
      mycin,
      cillin,
      oxacin,
      conazole,
      prazole,
      capone,
      giline,
      stigmine,
      oxetine,
      triptyline,
      apine,
      azepine,
      peridol,
      peridone,
      glutide,
      gliflozin,
      platin,
      taxel,
      vir,
      caine,
      benazine,
      orexant,
      gabalin,
      olone,
      isone,
      asone,
      dopa,
    ]
  names:
    [
      acetazolamide,
      amantadine,
      apomorphine,
      aspirin,
      azathioprine,
      baclofen,
      cannabidiol,
      cenobamate,
      cilostazol,
      citalopram,
      cladribine,
      clobazam,
      cyclophosphamide,
      dalfampridine,
      dexmedetomidine,
      donepezil,
      edaravone,
      escitalopram,
      eslicarbazepine,
      ethosuximide,
      fampridine,
      fenfluramine,
      fumarate,
      gabapentin,
      galantamine,
      glatiramer,
      ibuprofen,
      interferon,
      ketamine,
      lacosamide,
      lamotrigine,
      melatonin,
      memantine,
      metformin,
      methotrexate,
      methylphenidate,
      modafinil,
      mycophenolate,
      naproxen,
      nicotinamide,
      paracetamol,
      perampanel,
      phenytoin,
      pimavanserin,
      pramipexole,
      propofol,
      riluzole,
      risdiplam,
      ropinirole,
      rotigotine,
      rufinamide,
      safinamide,
      sertraline,
      stiripentol,
      tafamidis,
      temozolomide,
      teriflunomide,
      tirofiban,
      topiramate,
      valproate,
      venlafaxine,
      vigabatrin,
      warfarin,
      zilucoplan,
      zonisamide,
    ]
