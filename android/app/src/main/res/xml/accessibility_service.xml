<?xml version="1.0" encoding="utf-8"?>
<!-- The window list requires canRetrieveWindowContent. Only window types and bounds are read. -->
<accessibility-service xmlns:android="http://schemas.android.com/apk/res/android"
    android:accessibilityEventTypes="typeWindowStateChanged|typeWindowsChanged"
    android:accessibilityFeedbackType="feedbackGeneric"
    android:accessibilityFlags="flagRetrieveInteractiveWindows"
    android:canRetrieveWindowContent="true"
    android:description="@string/overlay_service_description"
    android:notificationTimeout="100"
    android:settingsActivity="app.lozenge.MainActivity"
    android:summary="@string/overlay_service_summary" />
