# The legal zones. docs/chart-data.md explains the fields and shapes. Positions are [lat, lon].
# A zone is the water of its lakes that lies inside every `within` shape and outside every `except`
# shape. A polygon's corners that have no comment lie on land and only close it.

# Speed limits. The map paints them in this order, so the inner shore zone comes last.

- id: lower-basin
  type: speedShore
  lakes: [zurich]
  within:
    - polygon:
        - [47.34972, 8.53659] # Saffa island
        - [47.3533, 8.552] # Fischstube, ±200 m
        - [47.3547, 8.558]
        - [47.372, 8.558]
        - [47.372, 8.528]
        - [47.3477, 8.528]
  speedLimitKmh: 10
  bannedSports: [wakeboard]
  name: Unteres Seebecken
  nameEn: Lower Zurich basin
  description: >-
    Nördlich der Linie Fischstube (Zürichhorn) – Saffa-Insel gelten auf der ganzen Fläche die Regeln
    der äusseren Uferzone: höchstens 10 km/h für Schiffe unter Motor, kein Wasserski und kein
    Wakeboarden. Beim Zürichhorn kann die Linie bis 200 m abweichen.
  descriptionEn: >-
    North of the line from the Fischstube (Zürichhorn) to Saffa island, the rules of the outer shore
    zone apply on the whole surface: at most 10 km/h under engine, no water-skiing and no
    wakeboarding. At Zürichhorn the line may be off by up to 200 m.
  legalSource: Interkantonale Vereinbarung (LS 747.2) Art. 8 Abs. 2

- id: frauenwinkel
  type: speedShore
  lakes: [zurich]
  within:
    - &frauenwinkel
      polygon:
        - [47.207, 8.78] # Steinfabrik Pfäffikon, ±200 m
        - [47.21607, 8.77525] # Ufenau, west tip
        - [47.2209, 8.79549] # Lützelau, east tip
        - [47.22009, 8.8086] # Dreiländerstein
        - [47.217, 8.804]
        - [47.2135, 8.7985]
        - [47.209, 8.7945]
        - [47.2045, 8.7905]
        - [47.2045, 8.7813]
  speedLimitKmh: 10
  bannedSports: [wakeboard]
  name: Frauenwinkel
  nameEn: Frauenwinkel
  description: >-
    Landseits der Linie Steinfabrik Pfäffikon – Ufenau – Lützelau – Dreiländerstein gelten die Regeln
    der äusseren Uferzone: höchstens 10 km/h für Schiffe unter Motor, kein Wasserski und kein
    Wakeboarden. Bei Pfäffikon kann die Linie bis 200 m abweichen.
  descriptionEn: >-
    Shoreward of the line Steinfabrik Pfäffikon – Ufenau – Lützelau – Dreiländerstein, the rules of
    the outer shore zone apply: at most 10 km/h under engine, no water-skiing and no wakeboarding.
    At Pfäffikon the line may be off by up to 200 m.
  legalSource: Interkantonale Vereinbarung (LS 747.2) Art. 8 Abs. 2

- id: hurden-channel
  type: speedShore
  lakes: [zurich]
  within:
    - &hurdenChannel
      corridor: { line: [[47.20832, 8.79097], [47.20611, 8.79883]], halfWidthM: 70 }
  speedLimitKmh: 10
  name: Durchstich Hurden
  nameEn: Hurden channel
  description: >-
    Höchstens 10 km/h und kein schädlicher Wellenschlag. Nicht anhalten, nicht anlegen, nicht vom
    Schiff aus fischen oder baden. Halte die Einfahrten frei. Kursschiffe haben Vortritt.
  descriptionEn: >-
    At most 10 km/h and no damaging wash. No stopping, no landing, and no fishing or swimming from
    the boat. Keep the approaches clear. Scheduled ships go first.
  legalSource: Interkantonale Vereinbarung (LS 747.2) Art. 10–12

- id: seedamm-passages
  type: speedShore
  lakes: [zurich]
  within:
    - anyOf:
        - &hurdenPassage { circle: { center: [47.21931, 8.80821], radiusM: 70 } }
        - &rapperswilPassage { circle: { center: [47.22308, 8.81274], radiusM: 70 } }
  speedLimitKmh: 10
  name: Durchfahrt im Seedamm
  nameEn: Seedamm passage
  description: >-
    Es gelten die Regeln des Durchstichs Hurden: höchstens 10 km/h, kein schädlicher Wellenschlag,
    nicht anhalten, nicht anlegen, nicht vom Schiff aus fischen oder baden. Halte die Einfahrten frei.
  descriptionEn: >-
    The rules of the Hurden channel apply: at most 10 km/h, no damaging wash, no stopping, no
    landing, and no fishing or swimming from the boat. Keep the approaches clear.
  legalSource: Interkantonale Vereinbarung (LS 747.2) Art. 13

- id: linth-canal
  type: speedShore
  lakes: [linth]
  speedLimitKmh: 15
  downstreamSpeedLimitKmh: 22
  bannedSports: [wakeboard]
  name: Linthkanal
  nameEn: Linth Canal
  description: >-
    Unter Motor höchstens 15 km/h über Grund flussaufwärts und 22 km/h flussabwärts, ohne störenden
    Wellenschlag. Nicht überholen, wenden, festmachen oder ankern. Kein Wasserski, und nicht vom
    Schiff aus baden oder fischen.
  descriptionEn: >-
    Under engine at most 15 km/h over ground upstream and 22 km/h downstream, without disturbing
    wash. No overtaking, turning, mooring or anchoring. No water-skiing, and no swimming or fishing
    from the boat.
  entryNotice: >-
    Motorboote brauchen eine Bewilligung. Nach letztem Stand (Dezember 2024) werden keine erteilt.
    Frag beim Linthwerk nach.
  entryNoticeEn: >-
    Motorboats need a permit. When last known (December 2024), permits were suspended. Confirm with
    Linthwerk.
  legalSource: Verordnung über die Schifffahrt auf dem Linthkanal (GL VII D/41/4) Art. 2–11

- id: outer-shore
  type: speedShore
  shoreBand: outer
  lakes: [zurich, walen]
  within: [{ shoreDistanceM: 300 }]
  except: [{ shoreDistanceM: 150 }]
  speedLimitKmh: 10
  bannedSports: [wakeboard]
  name: Äussere Uferzone
  nameEn: Outer shore zone
  description: >-
    150 bis 300 m vom Ufer: höchstens 10 km/h für Schiffe unter Motor. Kein Wasserski und kein
    Wakeboarden, ausser in bewilligten Startgassen und Flächen.
  descriptionEn: >-
    150 to 300 m from the shore: at most 10 km/h under engine. No water-skiing and no wakeboarding,
    except in approved lanes and areas.
  legalSource: Binnenschifffahrtsverordnung (SR 747.201.1) Art. 53, 54

- id: inner-shore
  type: speedShore
  shoreBand: inner
  lakes: [zurich, walen]
  within: [{ shoreDistanceM: 150 }]
  speedLimitKmh: 10
  bannedSports: [wakeboard]
  name: Innere Uferzone
  nameEn: Inner shore zone
  description: >-
    Bis 150 m vom Ufer: unter Motor höchstens 10 km/h, und nur zum An- oder Ablegen, Stillliegen oder
    Durchfahren einer Engstelle, auf kürzestem Weg. Kein Wasserski und kein Wakeboarden, ausser in
    bewilligten Startgassen. Halte 25 m Abstand zu Schilf und Seerosen.
  descriptionEn: >-
    Up to 150 m from the shore: under engine at most 10 km/h, and only to land, depart, lie at rest
    or pass a narrows, on the shortest route. No water-skiing and no wakeboarding, except in approved
    lanes. Keep 25 m from reeds and water lilies.
  legalSource: Binnenschifffahrtsverordnung (SR 747.201.1) Art. 53, 54

# Windsurfing and kitesurfing.

- id: lower-basin-boards
  type: sportBan
  lakes: [zurich]
  within:
    - polygon:
        - [47.34546, 8.53666] # Wollishofen landing
        - [47.3457, 8.5619] # Tiefenbrunnen harbour, south mole, ±150 m
        - [47.3457, 8.57]
        - [47.372, 8.57]
        - [47.372, 8.528]
        - [47.3454, 8.528]
  bannedSports: [windsurf, kite]
  name: Unteres Seebecken
  nameEn: Lower Zurich basin
  description: >-
    Kein Windsurfen und kein Kitesurfen nördlich der Linie Schiffsteg Wollishofen – Südmole des
    Hafens Tiefenbrunnen. Bei Tiefenbrunnen kann die Linie bis 150 m abweichen.
  descriptionEn: >-
    No windsurfing and no kitesurfing north of the line from the Wollishofen landing to the south
    mole of Tiefenbrunnen harbour. At Tiefenbrunnen the line may be off by up to 150 m.
  legalSource: Interkantonale Vereinbarung (LS 747.2) Art. 9; Schifffahrtsverordnung ZH (LS 747.11) § 27a

- id: frauenwinkel-boards
  type: sportBan
  lakes: [zurich]
  within: [*frauenwinkel]
  bannedSports: [windsurf, kite]
  name: Frauenwinkel
  nameEn: Frauenwinkel
  description: >-
    Kein Windsurfen und kein Kitesurfen landseits der Linie Steinfabrik Pfäffikon – Ufenau –
    Lützelau – Dreiländerstein. Bei Pfäffikon kann die Linie bis 200 m abweichen.
  descriptionEn: >-
    No windsurfing and no kitesurfing shoreward of the line Steinfabrik Pfäffikon – Ufenau –
    Lützelau – Dreiländerstein. At Pfäffikon the line may be off by up to 200 m.
  legalSource: &agreementAndSchwyz Interkantonale Vereinbarung (LS 747.2) Art. 9; Kitesurf-Verordnung SZ (SRSZ 784.331) § 3

- id: islands-windsurf
  type: sportBan
  lakes: [zurich]
  within:
    - &islands { islands: { names: [Ufenau, Lützelau], distanceM: 300 } }
  bannedSports: [windsurf]
  name: Ufenau und Lützelau
  nameEn: Ufenau and Lützelau
  description: Kein Windsurfen näher als 300 m an den Inseln.
  descriptionEn: No windsurfing within 300 m of the islands.
  legalSource: &agreement Interkantonale Vereinbarung (LS 747.2) Art. 9

- id: islands-kite
  type: sportBan
  lakes: [zurich]
  within: [*islands, { cantons: [ZH] }]
  bannedSports: [kite]
  name: Ufenau und Lützelau, Zürcher Seite
  nameEn: Ufenau and Lützelau, Zurich side
  description: Im Kanton Zürich kein Kitesurfen näher als 300 m an den Inseln.
  descriptionEn: In the canton of Zurich, no kitesurfing within 300 m of the islands.
  legalSource: Schifffahrtsverordnung ZH (LS 747.11) § 27a

- id: hurden-boards
  type: sportBan
  lakes: [zurich]
  within: [{ anyOf: [*hurdenChannel, *hurdenPassage] }]
  bannedSports: [windsurf, kite]
  name: Durchfahrten bei Hurden
  nameEn: Hurden passages
  description: Kein Windsurfen und kein Kitesurfen im Durchstich und in der Seedamm-Durchfahrt bei Hurden.
  descriptionEn: No windsurfing and no kitesurfing in the channel or in the Seedamm passage at Hurden.
  legalSource: *agreementAndSchwyz

- id: rapperswil-passage-windsurf
  type: sportBan
  lakes: [zurich]
  within: [*rapperswilPassage]
  bannedSports: [windsurf]
  name: Durchfahrt bei Rapperswil
  nameEn: Rapperswil passage
  description: Kein Windsurfen in den Durchfahrten des Seedamms.
  descriptionEn: No windsurfing in the passages through the Seedamm.
  legalSource: *agreement

- id: harbours-windsurf
  type: sportBan
  lakes: [zurich, walen]
  within:
    - anyOf:
        - circle: { center: [47.22489, 8.81442], radiusM: 120 } # Rapperswil, Fischmarktplatz
        - circle: { center: [47.12728, 9.30201], radiusM: 120 } # Walenstadt
  bannedSports: [windsurf]
  name: Hafenbecken
  nameEn: Harbour basin
  description: >-
    Kein Windsurfen in den Hafenbecken von Rapperswil und Walenstadt. Die Karte zeigt dafür einen
    Kreis; es gilt das Becken selbst.
  descriptionEn: >-
    No windsurfing in the harbour basins of Rapperswil and Walenstadt. The chart shows a circle; the
    basin itself is what counts.
  legalSource: *agreement

- id: weesen-bay-windsurf
  type: sportBan
  lakes: [walen]
  within:
    - &weesenBay
      polygon:
        - [47.13381, 9.10546] # Flibach mouth
        - [47.12597, 9.12143] # Gäsi harbour, ±150 m
        - [47.122, 9.12143]
        - [47.122, 9.09]
        - [47.139, 9.09]
        - [47.1365, 9.1045]
  bannedSports: [windsurf]
  name: Weesener Bucht
  nameEn: Weesen bay
  description: >-
    Kein Windsurfen innerhalb der Linie Flibachmündung – Bootshafen Gäsi. Beim Gäsi kann die Linie
    bis 150 m abweichen.
  descriptionEn: >-
    No windsurfing inside the line from the Flibach mouth to Gäsi harbour. At Gäsi the line may be
    off by up to 150 m.
  legalSource: *agreement

- id: weesen-bay-kite
  type: sportBan
  lakes: [walen]
  within: [*weesenBay, { cantons: [SG] }]
  bannedSports: [kite]
  name: Weesener Bucht, St. Galler Teil
  nameEn: Weesen bay, St. Gallen part
  description: >-
    Kein Kitesurfen innerhalb der Linie Flibachmündung – Bootshafen Gäsi. Die Verfügung gilt für den
    St. Galler Teil; was auf der Glarner Seite gilt, ist uns nicht bekannt.
  descriptionEn: >-
    No kitesurfing inside the line from the Flibach mouth to Gäsi harbour. The order covers the
    St. Gallen part; we do not know the rule on the Glarus side.
  legalSource: &stGallenOrder Verfügung des Schifffahrtsamts SG, gültig ab 15. Februar 2016

- id: landings-boards
  type: sportBan
  lakes: [zurich]
  within: [{ stations: { cantons: [ZH, SZ], distanceM: 150 } }]
  bannedSports: [windsurf, kite]
  <<: &landingBoardsText
    name: Kursschiffsteg
    nameEn: Ship landing
    description: >-
      Kein Windsurfen und kein Kitesurfen im Umkreis von 150 m um die Stege der Kursschiffe, ebenso
      in der Nähe von Badeanlagen und Hafeneinfahrten.
    descriptionEn: >-
      No windsurfing and no kitesurfing within 150 m of the landings of scheduled ships, or near
      public baths and harbour entrances.
  legalSource: >-
    Interkantonale Vereinbarung (LS 747.2) Art. 9; Schifffahrtsverordnung ZH (LS 747.11) § 27a;
    Kitesurf-Verordnung SZ (SRSZ 784.331) § 2

- id: st-gallen-landings-boards
  type: sportBan
  lakes: [walen]
  within: [{ stations: { cantons: [SG], distanceM: 150 } }]
  bannedSports: [windsurf, kite]
  <<: *landingBoardsText
  legalSource: >-
    Interkantonale Vereinbarung (LS 747.2) Art. 9; Verfügung des Schifffahrtsamts SG, gültig ab
    15. Februar 2016

# Kitesurfing at these landings falls under st-gallen-kite.
- id: st-gallen-landings-windsurf
  type: sportBan
  lakes: [zurich]
  within: [{ stations: { cantons: [SG], distanceM: 150 } }]
  <<: &landingWindsurfRule
    bannedSports: [windsurf]
    name: Kursschiffsteg
    nameEn: Ship landing
    description: >-
      Kein Windsurfen im Umkreis von 150 m um die Stege der Kursschiffe, ebenso in der Nähe von
      Badeanlagen und Hafeneinfahrten.
    descriptionEn: >-
      No windsurfing within 150 m of the landings of scheduled ships, or near public baths and
      harbour entrances.
    legalSource: *agreement

# No kitesurfing order of the canton of Glarus is known.
- id: glarus-landings-windsurf
  type: sportBan
  lakes: [walen]
  within: [{ stations: { cantons: [GL], distanceM: 150 } }]
  <<: *landingWindsurfRule

- id: schwyz-shore-kite
  type: sportBan
  lakes: [zurich]
  within: [{ cantons: [SZ] }, { shoreDistanceM: 150 }]
  bannedSports: [kite]
  name: Innere Uferzone, Kanton Schwyz
  nameEn: Inner shore zone, canton of Schwyz
  description: >-
    Kein Kitesurfen bis 150 m vom Ufer, ausser zum Starten und Landen auf kürzestem Weg. Im ganzen
    Kanton gelten zudem 150 m Abstand zu Brücken und 200 m zu Kursschiffen, Güterschiffen und
    Verbänden.
  descriptionEn: >-
    No kitesurfing within 150 m of the shore, except to launch and land on the shortest route.
    Throughout the canton, also keep 150 m from bridges and 200 m from scheduled ships, cargo ships
    and convoys.
  legalSource: Kitesurf-Verordnung SZ (SRSZ 784.331) § 2

- id: schwyz-obersee-kite
  type: sportBan
  lakes: [zurich]
  within:
    - cantons: [SZ]
    - polygon:
        - [47.21573, 8.84767] # Stampf harbour entrance
        - [47.20331, 8.84879] # Aahorn, westernmost buoy
        - [47.2015, 8.854]
        - [47.19, 8.87]
        - [47.19, 8.97]
        - [47.24, 8.97]
        - [47.24, 8.8455]
  bannedSports: [kite]
  name: Östlicher Obersee, Kanton Schwyz
  nameEn: Eastern Obersee, canton of Schwyz
  description: Kein Kitesurfen östlich der Linie Lachner Aahorn – Einfahrt des Yachthafens Stampf.
  descriptionEn: No kitesurfing east of the line from the Lachen Aahorn to the entrance of Stampf harbour.
  legalSource: Kitesurf-Verordnung SZ (SRSZ 784.331) § 3

- id: st-gallen-kite
  type: sportBan
  lakes: [zurich]
  within: [{ cantons: [SG] }]
  bannedSports: [kite]
  name: St. Galler Seeteil
  nameEn: St. Gallen waters
  description: >-
    Seit Februar 2016 kein Kitesurfen auf dem ganzen St. Galler Teil von Zürichsee und Obersee. Wir
    kennen das Verbot nur aus der Presse. Frag beim Schifffahrtsamt nach, ob es sich geändert hat.
  descriptionEn: >-
    Since February 2016, no kitesurfing on the whole St. Gallen part of Lake Zurich and the Obersee.
    We know this ban from the press only. Ask the navigation office whether it has changed.
  legalSource: Verfügung des Kantons St. Gallen, Februar 2016 (SRF)

- id: walenstadt-bay-kite
  type: sportBan
  lakes: [walen]
  within:
    - shoreDistanceM: 150
    - polygon:
        - [47.11559, 9.28964] # K2, Bommerstein, doubtful
        - [47.12914, 9.28374] # K1, Lochezen
        - [47.135, 9.2812]
        - [47.135, 9.31]
        - [47.11, 9.31]
        - [47.11, 9.2921]
  except:
    - polygon: # The launch corridor
        - [47.12153, 9.29928] # K0
        - [47.12914, 9.28374] # K1
        - [47.11559, 9.28964] # K2
  bannedSports: [kite]
  isApproximate: true
  name: Bucht von Walenstadt
  nameEn: Walenstadt bay
  description: >-
    Kein Kitesurfen in der inneren Uferzone östlich der Linie Bommerstein – Lochezen. Der ausgesparte
    Korridor am Ostufer dient nur zum Starten und Landen; seine südliche Grenze ist unsicher.
  descriptionEn: >-
    No kitesurfing in the inner shore zone east of the line Bommerstein – Lochezen. The corridor left
    open on the east shore is for launching and landing only; its southern limit is uncertain.
  legalSource: *stGallenOrder

# Closed waters. The official plans were not available, so all of these outlines are estimates.

- id: jona-shore-closure
  type: exclusion
  lakes: [zurich]
  within:
    - shoreDistanceM: 50
    - polygon:
        - [47.21988, 8.85464] # Kormoraninsel
        - [47.2145, 8.8738] # Off the Hörnli
        - [47.2145, 8.87633] # Off the Hörnli
        - [47.21601, 8.87633] # Hörnli tip
        - [47.226, 8.87633]
        - [47.226, 8.85464]
  isApproximate: true
  name: Uferstreifen Hörnli – Kormoraninsel
  nameEn: Shore strip Hörnli – Kormoraninsel
  description: Ein 50 m breiter Streifen am Nordufer ist für die Schifffahrt gesperrt. Nur Anstösser dürfen zu- und wegfahren.
  descriptionEn: A 50 m strip along the north shore is closed to navigation. Only owners of the shore may come and go.
  legalSource: Schifffahrtsverordnung SG (sGS 714.11) Art. 25bis

- id: frauenwinkel-reserve
  type: exclusion
  lakes: [zurich]
  within:
    - shoreDistanceM: 200
    - polygon: [[47.204, 8.781], [47.21, 8.781], [47.21, 8.787], [47.204, 8.787]] # Estimate
  except:
    # The approach to the Hurden channel: its axis, extended to the north-west.
    - corridor: { line: [[47.21274, 8.77525], [47.20611, 8.79883]], halfWidthM: 150 }
  isApproximate: true
  name: Naturschutzgebiet Frauenwinkel
  nameEn: Frauenwinkel nature reserve
  description: Die Wasserzone ist für Wasserfahrzeuge aller Art gesperrt. Baden ist verboten.
  descriptionEn: The water zone is closed to vessels of every kind. No swimming.
  legalSource: Kanton Schwyz, SRSZ 722.111 § 5

- id: aahorn-reserve
  type: exclusion
  lakes: [zurich]
  within:
    - circle: { center: [47.20331, 8.84879], radiusM: 200 } # Westernmost buoy
    - polygon: [[47.2, 8.84879], [47.207, 8.84879], [47.207, 8.855], [47.2, 8.855]] # East of it
  isApproximate: true
  name: Naturschutzgebiet Aahorn
  nameEn: Aahorn nature reserve
  description: Die Wasserzone ist für Wasserfahrzeuge gesperrt. Baden ist verboten.
  descriptionEn: The water zone is closed to vessels. No swimming.
  legalSource: Kanton Schwyz, SRSZ 722.112 § 10

- id: nuoler-ried-reserve
  type: exclusion
  lakes: [zurich]
  within:
    - shoreDistanceM: 100
    - circle: { center: [47.20701, 8.87674], radiusM: 600 }
  isApproximate: true
  name: Naturschutzgebiet Nuoler Ried
  nameEn: Nuoler Ried nature reserve
  description: >-
    Die Wasserzone ist für Wasserfahrzeuge gesperrt, ausser für Fischer, die rudern oder den Motor
    abgestellt haben. Baden nur an den bezeichneten Stellen.
  descriptionEn: >-
    The water zone is closed to vessels, except anglers who row or have the engine off. Swimming only
    at the marked spots.
  legalSource: Kanton Schwyz, SRSZ 722.113 § 5

- id: baetzimatt-reserve
  type: exclusion
  lakes: [zurich]
  within: [{ circle: { center: [47.21563, 8.93829], radiusM: 300 } }]
  except:
    # The approach to the Linth Canal: its last reach, extended to the west.
    - corridor: { line: [[47.21998, 8.92713], [47.21632, 8.95573]], halfWidthM: 100 }
  isApproximate: true
  name: Naturschutzgebiet Bätzimatt
  nameEn: Bätzimatt nature reserve
  description: Die Wasserzone ist für Wasserfahrzeuge gesperrt. Baden nur an den bezeichneten Stellen.
  descriptionEn: The water zone is closed to vessels. Swimming only at the marked spots.
  legalSource: Kanton Schwyz, SRSZ 722.114 § 5
