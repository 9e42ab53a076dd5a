# Latest first: of two phases named together (II/III) the later one is taken.
#   phrases  name the phase
#   hints    give it to a trial that names none
phase-4:
  types: Clinical Trial, Phase IV
  phrases: phase 4|IV|4a|4b|IVa|IVb; phase 3|III|3b|IIIb 4|IV
  hints: postmarketing; post marketing|authorization|approval
phase-3:
  types: Clinical Trial, Phase III
  phrases: phase 3|III|3a|3b|IIIa|IIIb|three; phase 2|II|2b|IIb to|and? 3|III|3a|IIIa
  hints: pivotal ... trial|study
phase-2:
  types: Clinical Trial, Phase II
  phrases: phase 2|II|2a|2b|IIa|IIb|two; phase 1|I|1b|Ib|1a|Ia to|and? 2|II|2a|IIa|2b|IIb
phase-1:
  types: Clinical Trial, Phase I
  phrases: phase 1|I|1a|1b|Ia|Ib|one
  hints: >
    first in human|man; ascending dose; dose escalation; maximum tolerated dose; bioequivalence;
    pharmacokinetic ... healthy
