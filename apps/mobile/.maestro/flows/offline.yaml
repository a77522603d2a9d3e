appId: app.smultron
name: A cached place opens in airplane mode
# Maestro can switch airplane mode only on Android.
tags:
  - android-only
env:
  PLACE_ID: vickleby
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: ../subflows/signIn.yaml
- setAirplaneMode: enabled
- runFlow: ../subflows/openPlace.yaml
- scrollUntilVisible:
    element: .*Writing a review needs a connection.
    centerElement: true
- assertVisible:
    text: Write review
    enabled: false
