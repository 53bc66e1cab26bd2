<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Lozenge</string>
    <string name="overlay_service_summary">Shows the pill above other apps</string>
    <string name="overlay_service_description">Lozenge uses Accessibility to show its pill above other apps, the status bar and the lock screen, and to open the notification shade when you swipe down on the pill.\n\nIt checks the type, size and position of the windows on your screen, so that the pill can hide during full-screen video and games and while the shade is open.\n\nThis permission would let an app read your screen. Lozenge does not read what other apps show or what you type in them, and it sends nothing off your phone. You can turn it off here at any time.</string>
</resources>
