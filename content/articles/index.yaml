# The articles in the order in which the app lists them. Each body is de/<id>.md and en/<id>.md.

- id: shore-zones
  section: regulations
  compiledOn: 2027-01-02
  de:
    title: Uferzonen und Tempo
    summary: 10 km/h bis 300 m vom Ufer
    sources:
      - Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Art. 2, 42, 53, 59
      - Interkantonale Vereinbarung über die Schifffahrt auf dem Zürichsee und dem Walensee (LS 747.2) vom 4.10.1979, Art. 8, 10, 13, 31
  en:
    title: Shore zones and speed
    summary: 10 km/h within 300 m of the shore
    sources:
      - Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, art. 2, 42, 53, 59
      - Intercantonal agreement on navigation on Lake Zurich and Lake Walen (LS 747.2) of 4 October 1979, art. 8, 10, 13, 31

- id: closed-areas
  section: regulations
  compiledOn: 2027-01-02
  de:
    title: Sperrzonen und Schutzgebiete
    summary: Wo Boote nicht hindürfen
    sources:
      - Schutzverordnungen SZ (SRSZ 722.111–722.114)
      - Schifffahrtsverordnung SG (sGS 714.11), Stand 1.4.2025, Art. 25bis
      - Schifffahrtsverordnung ZH (LS 747.11), Stand 1.1.2018, § 10, 28–30
      - Verfügung des Schifffahrtsamts SG, gültig ab 15.2.2016
      - GL IV G/5/2; Weesen SRS 7.7-2
  en:
    title: Closed areas and reserves
    summary: Where boats may not go
    sources:
      - Schwyz reserve ordinances (SRSZ 722.111–722.114)
      - St. Gallen navigation ordinance (sGS 714.11) as of 1 April 2025, art. 25bis
      - Zurich navigation ordinance (LS 747.11) as of 1 January 2018, § 10, 28–30
      - Order of the St. Gallen navigation office, effective 15 February 2016
      - GL IV G/5/2; Weesen SRS 7.7-2

- id: anchoring
  section: regulations
  compiledOn: 2027-01-02
  de:
    title: Ankern und Stillliegen
    summary: Abstände, Dauer und Ankerlicht
    sources:
      - Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Art. 18–34, 59
      - Interkantonale Vereinbarung über die Schifffahrt auf dem Zürichsee und dem Walensee (LS 747.2) vom 4.10.1979, Art. 10, 12
      - Verordnung über die Schifffahrt auf dem Linthkanal (GL VII D/41/4), Stand 1.6.2022
      - LS 747.4 § 4; SRSZ 784.311 § 5
  en:
    title: Anchoring
    summary: Where, how long, which light
    sources:
      - Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, art. 18–34, 59
      - Intercantonal agreement on navigation on Lake Zurich and Lake Walen (LS 747.2) of 4 October 1979, art. 10, 12
      - Linth Canal navigation ordinance (GL VII D/41/4) as of 1 June 2022
      - LS 747.4 § 4; SRSZ 784.311 § 5

- id: towed-sports
  section: regulations
  compiledOn: 2027-01-02
  de:
    title: Wakeboard und Wasserski
    summary: Zeiten, Verbote und Beobachter
    sources:
      - Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Art. 2, 54
      - Interkantonale Vereinbarung über die Schifffahrt auf dem Zürichsee und dem Walensee (LS 747.2) vom 4.10.1979, Art. 8
      - Schifffahrtsverordnung ZH (LS 747.11), Stand 1.1.2018, § 28–30
      - Verordnung über die Schifffahrt auf dem Linthkanal (GL VII D/41/4), Stand 1.6.2022
  en:
    title: Wakeboard and water-ski
    summary: Hours, bans and the observer
    sources:
      - Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, art. 2, 54
      - Intercantonal agreement on navigation on Lake Zurich and Lake Walen (LS 747.2) of 4 October 1979, art. 8
      - Zurich navigation ordinance (LS 747.11) as of 1 January 2018, § 28–30
      - Linth Canal navigation ordinance (GL VII D/41/4) as of 1 June 2022

- id: windsurfing
  section: regulations
  compiledOn: 2027-01-02
  de:
    title: Windsurfen
    summary: Die Verbote nach See
    sources:
      - Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Art. 54
      - Interkantonale Vereinbarung über die Schifffahrt auf dem Zürichsee und dem Walensee (LS 747.2) vom 4.10.1979, Art. 9
  en:
    title: Windsurfing
    summary: The bans, lake by lake
    sources:
      - Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, art. 54
      - Intercantonal agreement on navigation on Lake Zurich and Lake Walen (LS 747.2) of 4 October 1979, art. 9

- id: kitesurfing
  section: regulations
  compiledOn: 2027-01-02
  de:
    title: Kitesurfen
    summary: Die Verbote nach See und Kanton
    sources:
      - Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Art. 54, 153
      - Schifffahrtsverordnung ZH (LS 747.11), Stand 1.1.2018, § 27a
      - Kitesurf-Verordnung SZ (SRSZ 784.331), in Kraft seit 1.1.2016
      - Verfügung des Schifffahrtsamts SG, gültig ab 15.2.2016
      - Bericht von SRF zum Verbot im Kanton St. Gallen
  en:
    title: Kitesurfing
    summary: The bans by lake and canton
    sources:
      - Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, art. 54, 153
      - Zurich navigation ordinance (LS 747.11) as of 1 January 2018, § 27a
      - Schwyz kitesurfing ordinance (SRSZ 784.331), in force since 1 January 2016
      - Order of the St. Gallen navigation office, effective 15 February 2016
      - SRF report on the ban in canton St. Gallen

- id: linth-canal
  section: regulations
  compiledOn: 2027-01-02
  de:
    title: Linthkanal
    summary: Bewilligungen, Tempo und Schlauchboote
    sources:
      - Verordnung über die Schifffahrt auf dem Linthkanal (GL VII D/41/4), Stand 1.6.2022
      - Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Art. 62–64, 70
      - GL IV G/5/9
      - Hinweise von linthwerk.ch und amden-weesen.ch; Presseberichte vom Dezember 2024
  en:
    title: Linth Canal
    summary: Permits, speed and inflatables
    sources:
      - Linth Canal navigation ordinance (GL VII D/41/4) as of 1 June 2022
      - Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, art. 62–64, 70
      - GL IV G/5/9
      - Guidance from linthwerk.ch and amden-weesen.ch; press reports of December 2024

- id: hurden-channel
  section: regulations
  compiledOn: 2027-01-02
  de:
    title: Hurden und Seedamm
    summary: Die Durchfahrt zum Obersee
    sources:
      - Interkantonale Vereinbarung über die Schifffahrt auf dem Zürichsee und dem Walensee (LS 747.2) vom 4.10.1979, Art. 9–13
      - Kitesurf-Verordnung SZ (SRSZ 784.331), in Kraft seit 1.1.2016
      - 'Durchfahrtshöhe: SkipperGuide'
  en:
    title: Hurden and the Seedamm
    summary: The way through to the Obersee
    sources:
      - Intercantonal agreement on navigation on Lake Zurich and Lake Walen (LS 747.2) of 4 October 1979, art. 9–13
      - Schwyz kitesurfing ordinance (SRSZ 784.331), in force since 1 January 2016
      - 'Headroom: SkipperGuide'

- id: boat-cleaning
  section: regulations
  compiledOn: 2027-01-02
  de:
    title: Reinigungspflicht
    summary: Gegen die Quaggamuschel
    sources:
      - Schifffahrtsverordnung SG (sGS 714.11), Stand 1.4.2025, Art. 4bis–4quater, 25ter
      - SRSZ 784.312; GL VII D/4/3
      - Presseberichte zum Kanton Zürich, 2025
  en:
    title: Boat cleaning duty
    summary: Against the quagga mussel
    sources:
      - St. Gallen navigation ordinance (sGS 714.11) as of 1 April 2025, art. 4bis–4quater, 25ter
      - SRSZ 784.312; GL VII D/4/3
      - Press reports on canton Zurich, 2025

- id: licence
  section: regulations
  compiledOn: 2027-01-02
  de:
    title: Ausweise und Alkohol
    summary: Wer was führen darf
    sources:
      - Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Art. 16, 40a, 40a bis, 78, 79, 82, 105
  en:
    title: Licence and alcohol
    summary: Who may steer what
    sources:
      - Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, art. 16, 40a, 40a bis, 78, 79, 82, 105

- id: fines
  section: regulations
  compiledOn: 2027-01-02
  de:
    title: Bussen
    summary: Was ein Verstoss kostet
    sources:
      - Ordnungsbussenverordnung (OBV, SR 314.11), Stand 1.8.2026, Anhang 2, Ziffern 7401–7407, 7501
  en:
    title: Fines
    summary: What an offence costs
    sources:
      - Fixed Penalties Ordinance (OBV, SR 314.11) as of 1 August 2026, annex 2, items 7401–7407, 7501

- id: priority
  section: rulesOfWay
  compiledOn: 2027-01-02
  de:
    title: Wer hat Vortritt?
    summary: Die Rangordnung auf dem See
    sources:
      - Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Art. 42a–44, 51, 52, 62–64
  en:
    title: Who gives way?
    summary: The order of priority on the lake
    sources:
      - Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, art. 42a–44, 51, 52, 62–64

- id: meeting
  section: rulesOfWay
  compiledOn: 2027-01-02
  de:
    title: Begegnen und Überholen
    summary: Unter Motor und unter Segel
    sources:
      - Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Art. 45–47
  en:
    title: Meeting and overtaking
    summary: Under engine and under sail
    sources:
      - Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, art. 45–47

- id: distances
  section: rulesOfWay
  compiledOn: 2027-01-02
  de:
    title: Abstände
    summary: Zu Kursschiffen, Fischern und Tauchern
    sources:
      - Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Art. 42a, 48, 49, 53, 54
  en:
    title: Distances to keep
    summary: From ships, fishers and divers
    sources:
      - Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, art. 42a, 48, 49, 53, 54

- id: signs
  section: signals
  compiledOn: 2027-01-02
  de:
    title: Schifffahrtszeichen
    summary: Verbote, Gebote und Hinweise
    sources:
      - Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Anhang 4
  en:
    title: Waterway signs
    summary: Prohibitions, orders and information
    sources:
      - Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, annex 4

- id: buoys
  section: signals
  compiledOn: 2027-01-02
  de:
    title: Bojen und Seezeichen
    summary: Sperrzonen, Untiefen und Netze
    sources:
      - Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Art. 37, 38, Anhang 4
      - 'Netze: LS 923.721 § 19, Anhang IV'
  en:
    title: Buoys and marks
    summary: Closed areas, shoals and nets
    sources:
      - Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, art. 37, 38, annex 4
      - 'Nets: LS 923.721 § 19, annex IV'

- id: lights
  section: signals
  compiledOn: 2027-01-02
  de:
    title: Lichter
    summary: Was Schiffe nachts zeigen
    sources:
      - Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Art. 18–34, 51
  en:
    title: Lights
    summary: What vessels show at night
    sources:
      - Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, art. 18–34, 51

- id: day-shapes
  section: signals
  compiledOn: 2027-01-02
  de:
    title: Bälle und Flaggen
    summary: Was Schiffe am Tag zeigen
    sources:
      - Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Art. 18–34, 48, 49, 51
  en:
    title: Balls and flags
    summary: What vessels show by day
    sources:
      - Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, art. 18–34, 48, 49, 51

- id: sound-signals
  section: signals
  compiledOn: 2027-01-02
  de:
    title: Schallzeichen
    summary: Kurze und lange Töne
    sources:
      - Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Art. 18–34, 51, 56, 58
  en:
    title: Sound signals
    summary: Short and long blasts
    sources:
      - Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, art. 18–34, 51, 56, 58

- id: storm-warning
  section: signals
  compiledOn: 2027-01-02
  de:
    title: Sturmwarnung
    summary: 40 oder 90 Blitze pro Minute
    sources:
      - Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Art. 40
      - Interkantonale Vereinbarung über die Schifffahrt auf dem Zürichsee und dem Walensee (LS 747.2) vom 4.10.1979, Art. 21
  en:
    title: Storm warning
    summary: 40 or 90 flashes a minute
    sources:
      - Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, art. 40
      - Intercantonal agreement on navigation on Lake Zurich and Lake Walen (LS 747.2) of 4 October 1979, art. 21

- id: equipment
  section: safety
  compiledOn: 2027-01-02
  de:
    title: Westen und Ausrüstung
    summary: Was an Bord sein muss
    sources:
      - Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Art. 134, 134a, Anhang 15
  en:
    title: Life jackets and equipment
    summary: What must be on board
    sources:
      - Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, art. 134, 134a, annex 15

- id: shoals
  section: safety
  compiledOn: 2027-01-02
  de:
    title: Untiefen und Gefahren
    summary: Stäfner Stein und andere
    sources:
      - 'Nicht amtlich. Steinschlag: Bericht von SRF'
      - 'Zeichen: Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Anhang 4'
  en:
    title: Shoals and hazards
    summary: Stäfner Stein and others
    sources:
      - 'Not official. Rockfall: SRF report'
      - 'Marks: Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, annex 4'

- id: poor-visibility
  section: safety
  compiledOn: 2027-01-02
  de:
    title: Nebel und schlechte Sicht
    summary: Tempo, Lichter und Schallzeichen
    sources:
      - Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Art. 54–56
  en:
    title: Fog and poor visibility
    summary: Speed, lights and sound signals
    sources:
      - Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, art. 54–56

- id: swimming
  section: safety
  compiledOn: 2027-01-02
  de:
    title: Baden und Tauchen
    summary: Wo es verboten ist
    sources:
      - Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Art. 49, 77
      - Interkantonale Vereinbarung über die Schifffahrt auf dem Zürichsee und dem Walensee (LS 747.2) vom 4.10.1979, Art. 10, 12, 13
      - Verordnung über die Schifffahrt auf dem Linthkanal (GL VII D/41/4), Stand 1.6.2022
      - Schutzverordnungen SZ (SRSZ 722.111–722.114)
      - Weesen SRS 7.7-2
  en:
    title: Swimming and diving
    summary: Where it is banned
    sources:
      - Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, art. 49, 77
      - Intercantonal agreement on navigation on Lake Zurich and Lake Walen (LS 747.2) of 4 October 1979, art. 10, 12, 13
      - Linth Canal navigation ordinance (GL VII D/41/4) as of 1 June 2022
      - Schwyz reserve ordinances (SRSZ 722.111–722.114)
      - Weesen SRS 7.7-2

- id: accident
  section: emergency
  compiledOn: 2027-01-02
  de:
    title: Nach einem Unfall
    summary: Helfen, alarmieren, melden
    sources:
      - Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Art. 12
      - Interkantonale Vereinbarung über die Schifffahrt auf dem Zürichsee und dem Walensee (LS 747.2) vom 4.10.1979, Art. 29
      - Schifffahrtsverordnung SG (sGS 714.11), Stand 1.4.2025, Art. 17
  en:
    title: After an accident
    summary: Help, call and report
    sources:
      - Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, art. 12
      - Intercantonal agreement on navigation on Lake Zurich and Lake Walen (LS 747.2) of 4 October 1979, art. 29
      - St. Gallen navigation ordinance (sGS 714.11) as of 1 April 2025, art. 17

- id: distress-signals
  section: emergency
  compiledOn: 2027-01-02
  de:
    title: Notzeichen
    summary: Ohne Telefon um Hilfe rufen
    sources:
      - Binnenschifffahrtsverordnung (BSV, SR 747.201.1), Stand 1.1.2022, Art. 58
  en:
    title: Distress signals
    summary: Calling for help without a phone
    sources:
      - Inland Navigation Ordinance (BSV, SR 747.201.1) as of 1 January 2022, art. 58
