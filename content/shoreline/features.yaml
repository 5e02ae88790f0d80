# What the chart adds to lakes.geojson. Positions are [lat, lon]. Sources: docs/chart-data.md.

# Ellipses. Each is added only where lakes.geojson has no island of its own.
islands:
  - { name: Ufenau, center: [47.21722, 8.77914], lengthM: 640, widthM: 240, bearingDeg: 74 }
  - { name: Lützelau, center: [47.22095, 8.79247], lengthM: 450, widthM: 150, bearingDeg: 80 }
  - { name: Islet off Bäch, center: [47.20384, 8.71698], lengthM: 60, widthM: 40, bearingDeg: 15 }
  - {
      name: Schnittlauchinsel,
      center: [47.11842, 9.28783],
      lengthM: 70,
      widthM: 10,
      bearingDeg: 90,
    }

# Added only when lakes.geojson has land there.
hurdenChannel:
  widthM: 40
  centerline: [[47.20832, 8.79097], [47.20611, 8.79883]]

# From Lake Walen downstream to the Obersee, mostly along the canton borders. The width is unverified.
linthCanal:
  widthM: 35
  accuracyM: 50
  centerline:
    - [47.13271, 9.09927]
    - [47.13115, 9.08624]
    - [47.12991, 9.07177]
    - [47.13036, 9.06714]
    - [47.14173, 9.05041]
    - [47.17214, 9.00814]
    - [47.18255, 8.99366]
    - [47.21286, 8.97418]
    - [47.21668, 8.97090]
    - [47.21746, 8.96593]
    - [47.21632, 8.95573]
    - [47.21815, 8.94143]

ferryLanes:
  - [[47.25927, 8.60453], [47.26146, 8.60817], [47.26767, 8.63833]] # Horgen to Meilen

# Good to about 500 m.
shoals:
  - { name: Stäfner Stein, position: [47.2314, 8.7354] }
  - { name: Stierenstein, position: [47.2475, 8.6534] }
  - { name: Naglikon, position: [47.2509, 8.6368] }

# Model-placed. The names of towns come from towns.tsv.
labels:
  - { name: Zürichsee, kind: water, minZoom: 8, position: [47.2335, 8.6985] }
  - { name: Walensee, kind: water, minZoom: 8, position: [47.1235, 9.1925] }
  - { name: Obersee, kind: water, minZoom: 10, position: [47.2085, 8.8655] }
  - { name: Linthkanal, kind: water, minZoom: 10, position: [47.15713, 9.02948] }
  - { name: Zürichsee, kind: water, minZoom: 12, position: [47.2985, 8.5785] }
  - { name: Ufenau, kind: island, minZoom: 13, position: [47.21722, 8.77914] }
  - { name: Lützelau, kind: island, minZoom: 13, position: [47.22095, 8.79247] }
  - { name: Schnittlauchinsel, kind: island, minZoom: 14, position: [47.11842, 9.28783] }
  - { name: Durchstich Hurden, kind: water, minZoom: 14, position: [47.20722, 8.7949] }

# Villages that towns.tsv lacks, labelled on the land behind their ship station.
stationVillages:
  - { name: Unterterzen, station: Unterterzen }
  - { name: Mühlehorn, station: Mühlehorn }
  - { name: Quinten, station: Quinten }
  - { name: Murg, station: Murg West }
  - { name: Mols, station: Mols }
  - { name: Betlis, station: Betlis }
  - { name: Wollishofen, station: Zürich Wollishofen }
  - { name: Tiefenbrunnen, station: Zürich Tiefenbrunnen }
