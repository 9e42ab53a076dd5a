import { defineStrings } from '../defineStrings';

export const aboutStrings = defineStrings({
  en: {
    title: 'About',
    disclaimer: 'Disclaimer',
    summaries:
      'Summaries draw only on an article’s title and abstract, and every number is checked against the abstract. Dutch and Spanish are machine translations. Topics, designs and phases are assigned automatically and can be wrong.',
    sources: 'Sources',
    nlm: 'Records come from PubMed, and subject headings from MeSH. They may not reflect the most current and accurate data of the National Library of Medicine (NLM). NLM does not endorse this app.',
    europePmc: 'Records also come from Europe PMC, hosted by EMBL-EBI.',
    copyright: 'Abstracts may be under the copyright of their publishers or authors.',
    ncbiNotice: 'NCBI’s disclaimer and copyright notice',
    ebiTerms: 'EMBL-EBI’s terms of use',
    yourData: 'Your data',
    stored:
      'The server you signed in to keeps your email address, your preferences, and which articles you have read and saved. The app has no advertising or analytics. Deleting your account removes your data at once.',
    credits: 'Credits',
    translation: 'Translation: OPUS-MT, by the University of Helsinki, under CC BY 4.0.',
    typeface: 'Typeface: Source Sans 3, by Adobe, under the SIL Open Font License 1.1.',
    icons: 'Icons: Ionicons, by Ionic, under the MIT licence.',
  },
  nl: {
    title: 'Over de app',
    disclaimer: 'Disclaimer',
    summaries:
      'Samenvattingen berusten alleen op de titel en het abstract van een artikel, en elk getal wordt met het abstract vergeleken. Nederlands en Spaans zijn machinevertalingen. Onderwerpen, onderzoeksopzet en fase worden automatisch toegekend en kunnen onjuist zijn.',
    sources: 'Bronnen',
    nlm: 'De gegevens komen uit PubMed en de trefwoorden uit MeSH. Ze kunnen afwijken van de meest actuele en juiste gegevens van de National Library of Medicine (NLM). De NLM onderschrijft deze app niet.',
    europePmc: 'Gegevens komen ook uit Europe PMC, beheerd door EMBL-EBI.',
    copyright: 'Op abstracts kan auteursrecht van de uitgever of de auteurs rusten.',
    ncbiNotice: 'Disclaimer en auteursrecht van NCBI',
    ebiTerms: 'Gebruiksvoorwaarden van EMBL-EBI',
    yourData: 'Uw gegevens',
    stored:
      'De server waarop u bent ingelogd bewaart uw e-mailadres, uw voorkeuren en welke artikelen u hebt gelezen en bewaard. De app bevat geen reclame of analysesoftware. Verwijdert u uw account, dan worden uw gegevens direct gewist.',
    credits: 'Met dank aan',
    translation: 'Vertaling: OPUS-MT, van de Universiteit van Helsinki, onder CC BY 4.0.',
    typeface: 'Lettertype: Source Sans 3, van Adobe, onder de SIL Open Font License 1.1.',
    icons: 'Pictogrammen: Ionicons, van Ionic, onder de MIT-licentie.',
  },
  es: {
    title: 'Acerca de',
    disclaimer: 'Aviso legal',
    summaries:
      'Los resúmenes se basan solo en el título y el resumen original del artículo, con el que se coteja cada cifra. El neerlandés y el español son traducciones automáticas. Los temas, diseños y fases se asignan automáticamente y pueden ser erróneos.',
    sources: 'Fuentes',
    nlm: 'Los registros proceden de PubMed y los descriptores, de MeSH. Pueden no reflejar los datos más actuales y exactos de la National Library of Medicine (NLM). La NLM no avala esta aplicación.',
    europePmc: 'También proceden registros de Europe PMC, alojado por EMBL-EBI.',
    copyright: 'Los resúmenes originales pueden tener derechos de sus editores o autores.',
    ncbiNotice: 'Aviso legal y de derechos de autor del NCBI',
    ebiTerms: 'Condiciones de uso de EMBL-EBI',
    yourData: 'Sus datos',
    stored:
      'El servidor en el que inició sesión conserva su correo electrónico, sus preferencias y los artículos que ha leído y guardado. La aplicación no tiene publicidad ni analítica. Al eliminar su cuenta, sus datos se borran de inmediato.',
    credits: 'Créditos',
    translation: 'Traducción: OPUS-MT, de la Universidad de Helsinki, con licencia CC BY 4.0.',
    typeface: 'Tipografía: Source Sans 3, de Adobe, con licencia SIL Open Font License 1.1.',
    icons: 'Iconos: Ionicons, de Ionic, con licencia MIT.',
  },
});
